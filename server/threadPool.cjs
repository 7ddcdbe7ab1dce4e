// A share that hangs holds a thread for each queue and list on it, and Node has only four for all
// files. Node reads this at its first file call, which loading an ES module already makes, so the
// npm scripts preload this file and the command imports it first.
process.env.UV_THREADPOOL_SIZE ??= '16';
