const LINGER_MS = 500;

/**
 * Node waits for its file calls even in `process.exit`, and one on a share that hangs never returns.
 * So if the process outlives its work, it is ended by a signal, which nothing may be listening for.
 */
export function endEvenIfHung(signal: NodeJS.Signals = 'SIGTERM'): void {
  // The empty write returns once all earlier output has been taken.
  process.stdout.write('', () => {
    setTimeout(() => process.kill(process.pid, signal), LINGER_MS).unref();
  });
}
