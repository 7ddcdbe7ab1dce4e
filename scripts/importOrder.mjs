import path from 'node:path';

/** The folders of src/common, lowest first. Each imports only from the layers before its own. */
const LAYERS = [
  ['utils'],
  ['model'],
  ['interfaces'],
  ['api', 'queries', 'reading', 'scan', 'storage'],
  ['session'],
  ['drafts'],
  ['outbox'],
  ['services'],
];
const LOGIC = LAYERS.flat();

/** @type {Record<string, string[]>} What each part may import, besides itself. */
const ALLOWED = {
  ...Object.fromEntries(
    LAYERS.flatMap((layer, at) =>
      layer.map((name) => [`common/${name}`, LAYERS.slice(0, at).flat()]),
    ),
  ),
  // No logic imports these four.
  'common/platform': ['utils', 'interfaces'],
  'common/theme': [],
  'common/strings': ['utils', 'model'],
  'common/format': [...LOGIC.filter((name) => name !== 'services'), 'strings', 'theme'],
};

/** Tools, lowest first. Benchmarks use the browser tests' support, and both use the build scripts. */
const TOOLS = ['scripts', 'e2e', 'bench'];

/** @type {(file: string) => string} */
function partOf(file) {
  const [top = '', second, third] = file.split(path.sep);
  return top === 'src' && second === 'common' ? `common/${third}` : top;
}

/** @type {(from: string, to: string) => boolean} */
function mayImport(from, to) {
  if (from === to) return true;
  if (TOOLS.includes(from)) return TOOLS.indexOf(to) < TOOLS.indexOf(from);
  if (!from.startsWith('common/') || !to.startsWith('common/')) return true;
  return ALLOWED[from]?.includes(to.replace('common/', '')) ?? false;
}

/** @type {import('eslint').Rule.RuleModule} Type imports and re-exports count too. */
export const importOrder = {
  create(context) {
    const file = path.relative(context.cwd, context.filename);
    /** @type {(node: import('eslint').Rule.Node & { value: string }) => void} */
    const check = (node) => {
      const [from, to] = [partOf(file), partOf(path.join(path.dirname(file), node.value))];
      if (mayImport(from, to)) return;
      context.report({ node, message: `${from} may not import ${to}: see docs/architecture.md.` });
    };
    return { 'Literal.source[value=/^\\./]': check };
  },
};
