// For `node --require`. A process's steps are the moments just before and after each commit and each
// change to a file. With KILL_AT=commit:3 or file:40 it dies at that step; otherwise it prints the counts.
/** @type {Record<string, any>} */
const files = require('node:fs/promises');
const Sqlite = require('libsql');

const steps = { commit: 0, file: 0 };

/** @param {keyof typeof steps} kind */
function step(kind) {
  if (`${kind}:${++steps[kind]}` === process.env.KILL_AT) process.kill(process.pid, 'SIGKILL');
}

const { exec } = Sqlite.prototype;
Sqlite.prototype.exec = function (/** @type {string} */ sql) {
  if (sql === 'COMMIT') step('commit');
  exec.call(this, sql);
  if (sql === 'COMMIT') step('commit');
  return this;
};

for (const name of ['appendFile', 'copyFile', 'link', 'mkdir', 'rename', 'rm', 'writeFile']) {
  const change = files[name];
  files[name] = (/** @type {unknown[]} */ ...args) => {
    step('file');
    return change(...args).finally(() => step('file'));
  };
}

// A server that is slow to stop ends by the signal, with no exit event.
for (const end of ['exit', 'SIGTERM']) {
  process.once(end, () => process.stdout.write(`\nsteps ${JSON.stringify(steps)}\n`));
}
