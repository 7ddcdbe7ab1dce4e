import { randomInt } from 'node:crypto';
import { existsSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import type { Command } from 'commander';
import { dataFolderAt, requireDataFolder } from '../store/dataFolder';
import type { RunningServer, ServerOptions } from '../server';
import { endEvenIfHung } from './endEvenIfHung';
import { addDataCommand, wholeNumber, type DataOption } from './options';
import { print } from './output';

type ServeOptions = DataOption & Pick<ServerOptions, 'host' | 'port'>;

const LOOPBACK = '127.0.0.1';
const DEMO_USER = 'demo';
const DEMO_LISTS = {
  'jobs.csv': `Job Number,Job Name
01040,Example: depot roof repair
01041,Example: water main renewal
02210,Example: school gym lighting
`,
  'vendors.csv': `Vendor Name
Example Concrete
Example Electrical Supply
Example Tool Hire
`,
};

/** Easy to type on a phone: lower case, with nothing that looks like something else. */
function generatePassword(): string {
  const letters = 'abcdefghjkmnpqrstuvwxyz23456789';
  const group = (): string =>
    Array.from({ length: 4 }, () => letters[randomInt(letters.length)]).join('');
  return [group(), group(), group()].join('-');
}

function formatAddress({ host, port }: RunningServer): string {
  if ([LOOPBACK, '0.0.0.0', '::'].includes(host)) return `https://localhost:${port}`;
  return `https://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

async function runUntilSignalled(options: ServerOptions): Promise<RunningServer> {
  // Loaded only now, since it would double the time of every other command.
  const { startServer } = await import('../server');
  const server = await startServer(options);
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.once(
      signal,
      () =>
        void server
          .stop()
          .then(() => print('Stopped.'))
          .finally(() => endEvenIfHung(signal)),
    );
  }
  return server;
}

async function serve({ data, host, port }: ServeOptions, webRoot?: string): Promise<void> {
  const server = await runUntilSignalled({ data: requireDataFolder(data), host, port, webRoot });
  const reach = server.host === LOOPBACK ? 'this machine only' : `listening on ${server.host}`;
  print(`Serving at ${formatAddress(server)} (${reach})`);
  print(`The office pages are at ${formatAddress(server)}/office/`);
  if (!webRoot) print('The browser build is missing, so only the phone app can connect.');
  if (server.core.users.list().length === 0) print('Nobody can sign in yet: run "user add NAME".');
}

async function demo(options: ServeOptions, webRoot?: string): Promise<void> {
  const data = dataFolderAt(options.data);
  const { initialize } = await import('../maintenance/initialize');
  await initialize(data, DEMO_LISTS);
  const server = await runUntilSignalled({ data, host: LOOPBACK, port: options.port, webRoot });

  // Only its hash is stored, so each start has to make a new password to print.
  const password = generatePassword();
  const { users } = server.core;
  if (users.find(DEMO_USER)) await users.setPassword(DEMO_USER, password);
  else await users.add(DEMO_USER, { password }, server.context.settings.current.config.seats);
  users.setOffice(DEMO_USER, true);

  print(
    '',
    'Field Document Capture is running. Press Ctrl+C to stop it.',
    '',
    `  Address:    ${formatAddress(server)}`,
    `  Office:     ${formatAddress(server)}/office/`,
    `  Username:   ${DEMO_USER}`,
    `  Password:   ${password}`,
    `  Documents:  ${data.queues}`,
    '',
    'The password is new at each start; documents and settings are kept.',
    'The browser will warn about the certificate, because it was made on this machine.',
    `Choose Advanced and proceed, or have the browser trust ${data.authority}`,
    '',
  );
}

export function addServeCommands(program: Command, webFolder: string): void {
  const webRoot = existsSync(webFolder) ? webFolder : undefined;
  const port = [
    '--port <n>',
    'the port, in place of the one in config.yaml; 0 takes a free one',
    wholeNumber(0, 65535),
  ] as const;

  addDataCommand(program, 'serve', 'run the server')
    .option(...port)
    .option('--host <address>', 'the address to listen on, in place of the one in config.yaml')
    .action((options: ServeOptions) => serve(options, webRoot));
  addDataCommand(
    program,
    'demo',
    'try it on this machine, with a user and example lists made for you',
  )
    .option(...port)
    .action((options: ServeOptions) => demo(options, webRoot));
}
