#!/usr/bin/env node
import './threadPool.cjs';
import path from 'node:path';
import { Command } from 'commander';
import { version } from '../package.json';
import { addChargeCommands } from './commands/charges';
import { endEvenIfHung } from './commands/endEvenIfHung';
import { printError } from './commands/output';
import { addDocumentCommands } from './commands/documents';
import { addServeCommands } from './commands/serve';
import { addMaintenanceCommands } from './commands/maintenance';
import { addUserCommands } from './commands/user';
import { AdminError, getErrorCode, getErrorMessage, getErrorStack } from './errors';

const program = new Command('field-capture')
  .description('The document server for Field Document Capture.')
  .version(version)
  .showHelpAfterError('Add --help to see how the command is used.');

// This file is built into dist/server, beside dist/web.
addServeCommands(program, path.join(__dirname, '../web'));
addMaintenanceCommands(program);
addUserCommands(program);
addDocumentCommands(program);
addChargeCommands(program);

// The reader of a pipe may leave early, as `head` does. That must not take a server down.
process.stdout.on('error', () => undefined);
process.stderr.on('error', () => undefined);

program.parseAsync().catch((error: unknown) => {
  // Errors from the system and from SQLite name their own cause. Anything else is a bug.
  const understood = error instanceof AdminError || getErrorCode(error) !== undefined;
  printError(understood ? `error: ${getErrorMessage(error)}` : getErrorStack(error));
  process.exitCode = 1;
  endEvenIfHung();
});
