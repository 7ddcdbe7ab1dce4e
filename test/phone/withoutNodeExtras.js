// The linter keeps our own code off what Hermes may lack. Removing those things here does the same
// for the libraries that the phone tests run through.

const keepOnly = (owner, names) => {
  for (const name of Object.getOwnPropertyNames(owner)) {
    if (!names.includes(name)) delete owner[name];
  }
};

keepOnly(Intl, ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales']);
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatRange;
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Object.groupBy;
delete Map.groupBy;
delete Promise.withResolvers;
for (const name of ['crypto', 'BroadcastChannel', 'Iterator', 'WebAssembly'])
  delete globalThis[name];
