import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { palettes, type Colors } from '../../../src/common/theme';
import type { Routes } from '../routes/route';

/** The app's colours, as CSS variables. */
function writeColorVariables(): string {
  const block = (colors: Colors): string =>
    `:root { ${Object.entries(colors)
      .map(([name, color]) => `--${name}: ${color};`)
      .join(' ')} }`;
  return `${block(palettes.light)}\n@media (prefers-color-scheme: dark) { ${block(palettes.dark)} }\n`;
}

/** The styles and scripts. A view names its own in the layout's `assets`. */
export const assetRoutes: Routes = (scope) => {
  scope.get('/assets/colors.css', (_request, reply) =>
    reply.type('text/css').send(writeColorVariables()),
  );
  scope.register(fastifyStatic, {
    root: path.join(__dirname, 'assets'),
    prefix: '/assets/',
    decorateReply: false,
  });
};
