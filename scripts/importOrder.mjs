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
  ['requests'],
  ['services'],
];
const LOGIC = LAYERS.flat();

/** The folders and files of server, in the same way. */
const SERVER_LAYERS = [
  ['utils', 'errors', 'log', 'threadPool'],
  ['store', 'backgroundTasks'],
  ['config'],
  ['context', 'tls'],
  ['accounts'],
  ['intake'],
  ['delivery'],
  ['office'],
  ['recovery'],
  ['core', 'maintenance'],
  ['http'],
  ['server'],
  ['commands'],
  ['cli'],
];

/** @type {(root: string, layers: string[][]) => Record<string, string[]>} */
function allowLowerLayers(root, layers) {
  return Object.fromEntries(
    layers.flatMap((layer, at) =>
      layer.map((name) => [`${root}/${name}`, layers.slice(0, at).flat()]),
    ),
  );
}

/** @type {Record<string, string[]>} What each part may import from its root, besides itself. */
const ALLOWED = {
  ...allowLowerLayers('server', SERVER_LAYERS),
  ...allowLowerLayers('common', LAYERS),
  // No logic imports these four.
  'common/platform': ['utils', 'interfaces'],
  'common/theme': [],
  'common/strings': ['utils', 'model'],
  'common/format': [...LOGIC.filter((name) => name !== 'services'), 'strings', 'theme'],
};

/** Tools, lowest first. Benchmarks use the browser tests' support, and both use the build scripts. */
const TOOLS = ['scripts', 'e2e', 'bench'];

/** @type {(file: string) => string} */
function findModule(file) {
  const [top = '', second = '', third] = file.split(path.sep);
  if (top === 'server') return `server/${path.parse(second).name}`;
  return top === 'src' && second === 'common' ? `common/${third}` : top;
}

/** @type {(from: string, to: string) => boolean} */
function mayImport(from, to) {
  if (from === to) return true;
  if (TOOLS.includes(from)) return TOOLS.indexOf(to) < TOOLS.indexOf(from);
  const [root, name] = to.split('/');
  if (!name || !from.startsWith(`${root}/`)) return true;
  return ALLOWED[from]?.includes(name) ?? false;
}

/** @type {import('eslint').Rule.RuleModule} Type imports and re-exports count too. */
export const importOrder = {
  create(context) {
    const file = path.relative(context.cwd, context.filename);
    /** @type {(node: import('eslint').Rule.Node & { value: string }) => void} */
    const check = (node) => {
      const [from, to] = [findModule(file), findModule(path.join(path.dirname(file), node.value))];
      if (mayImport(from, to)) return;
      context.report({ node, message: `${from} may not import ${to}: see docs/architecture.md.` });
    };
    return { 'Literal.source[value=/^\\./]': check };
  },
};
