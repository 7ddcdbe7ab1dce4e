import type { CompatData, Identifier } from '@mdn/browser-compat-data';

const OLDEST_SAFARI = 16.4;

/** The way from the global object to something, such as `['StorageManager', 'estimate']`. */
type Path = string[];

function isSupported({ __compat }: Identifier): boolean {
  const isBy = (version?: string | false) =>
    parseFloat(String(version).replace('≤', '')) <= OLDEST_SAFARI;
  return [__compat?.support.safari_ios ?? []]
    .flat()
    .some(
      (it) =>
        isBy(it.version_added) &&
        !isBy(it.version_removed) &&
        !(it.flags || it.prefix || it.alternative_name),
    );
}

/** Members come before their owner, which is still needed to reach them. */
function listLacking(features: Identifier, owner: Path, isInWorker: boolean): Path[] {
  return Object.entries(features).flatMap(([name, value]) => {
    if (name === '__compat' || name === owner.at(-1)) return [];
    const feature = value as Identifier;
    const path = [...owner, name];
    const isLacking =
      !isSupported(feature) ||
      (isInWorker && feature.worker_support && !isSupported(feature.worker_support));
    const members = /^[A-Z]/.test(name) ? listLacking(feature, path, isInWorker) : [];
    return isLacking ? [...members, path] : members;
  });
}

/** Runs in the browser. */
function remove(paths: Path[]) {
  type Holder = Record<string | symbol, Holder>;
  const scope = globalThis as unknown as Holder;
  for (const path of paths) {
    const owner = path.slice(0, -1).reduce((holder, name) => holder?.[name], scope);
    const name = path.at(-1)!;
    const key = name.startsWith('@@')
      ? Reflect.get(Symbol, name.slice(2))
      : name.replace(/_static$/, '').replace(/^(.*)_event$/, 'on$1');
    const holders = name.endsWith('_static') ? [owner] : [owner?.prototype, owner];
    // The global object has its interface's members as its own.
    if (owner?.prototype && Object.prototype.isPrototypeOf.call(owner.prototype, scope)) {
      holders.push(scope);
    }
    for (const holder of holders) if (holder && key) Reflect.deleteProperty(holder, key);
  }
}

/** A script that takes away every API that MDN's data does not give to Safari 16.4 on iOS. */
export function writeOldSafariScript(): string {
  // Loaded only here, since it is 20 MB.
  const { api, javascript, webassembly } = require('@mdn/browser-compat-data') as CompatData;
  const list = (isInWorker: boolean) =>
    JSON.stringify([
      ...listLacking(api, [], isInWorker),
      ...listLacking(javascript.builtins!, [], isInWorker),
      ...listLacking(webassembly.api!, ['WebAssembly'], isInWorker),
    ]);
  return `(${remove})(self.document ? ${list(false)} : ${list(true)});`;
}
