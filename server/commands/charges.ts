import path from 'node:path';
import { createInterface } from 'node:readline/promises';
import { Option, type Command } from 'commander';
import { readListFile } from '../config/listFile';
import { AdminError, getErrorMessage } from '../errors';
import { streamChargeCsv } from '../office/statements/chargeCsv';
import { CHARGE_SIGNS, type ChargeSign } from '../office/statements/import/credits';
import type { Question } from '../office/statements/import/statementFile';
import { DATE_ORDERS, type DateOrder } from '../office/statements/import/writtenDates';
import type { Statements } from '../office/statements/statements';
import { formatChargeJson, printPreview, printReport, printStatements } from './chargeListing';
import { openCore } from './openCore';
import { addDataCommand, wholeNumber, withDatabase, type OpenFolder } from './options';
import { print, printAndWait } from './output';

interface ImportOptions {
  dates?: DateOrder;
  charges?: ChargeSign;
  holder?: string;
  encoding?: string;
  dryRun?: boolean;
}

const parseStatementNumber = wholeNumber(1, 1_000_000_000);

function wordQuestion({ key, line, example }: Question): string {
  return key === 'dateOrder'
    ? `line ${line} has "${example}", and the file does not tell which number is the month. Add --dates month-first or --dates day-first`
    : `line ${line} has "${example}", and the file does not tell a charge from a refund. Add --charges positive or --charges negative`;
}

/** With all that has arrived matched, however long that takes. */
async function openMatched(folder: OpenFolder): Promise<Statements> {
  const { catalog, statements } = await openCore(folder);
  await catalog.catchUp();
  await statements.matcher.catchUp();
  return statements;
}

/** A script is not asked. */
async function confirmKeeping(): Promise<boolean> {
  if (!process.stdin.isTTY || !process.stdout.isTTY) return true;
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const answer = await terminal.question('Keep it? [Y/n] ').finally(() => terminal.close());
  return /^(y(es)?)?$/i.test(answer.trim());
}

async function importFile(folder: OpenFolder, file: string, options: ImportOptions): Promise<void> {
  const { dates: dateOrder, charges: chargeSign, holder, encoding, dryRun } = options;
  const answers = {
    dateOrder,
    chargeSign,
    encoding,
    holderId: holder && folder.users.named(holder).id,
  };
  const bytes = await readListFile(file).catch((error: unknown) => {
    throw new AdminError(`${file}: ${getErrorMessage(error)}. Nothing was imported.`);
  });
  const { catalog, statements } = await openCore(folder);
  const uploadId = statements.imports.hold(bytes, path.basename(file));
  const preview = await statements.imports.preview(uploadId, answers);
  if ('question' in preview) {
    throw new AdminError(`${file}: ${wordQuestion(preview.question)}. Nothing was imported.`);
  }
  if (holder && !preview.namesNobody) {
    throw new AdminError(`${file} names a card or person in each line, so leave out --holder.`);
  }
  printPreview(preview);
  if (dryRun || !(await confirmKeeping())) return print('Nothing was imported.');

  const { number } = await statements.imports.keep(uploadId, answers, null);
  print(`Kept as statement ${number}.`);
  await catalog.catchUp();
  await statements.matcher.catchUp();
  printStatements((await statements.reports.list()).filter((one) => one.number === number));
}

async function list(
  folder: OpenFolder,
  { statement, json, csv }: { statement?: number; json?: boolean; csv?: boolean },
): Promise<void> {
  const { reports } = await openMatched(folder);
  const report = await (statement ? reports.read(statement) : reports.readAll());
  if (!report) throw new AdminError(`There is no statement ${statement}.`);
  if (csv) for (const text of streamChargeCsv(report)) process.stdout.write(text);
  else if (json) for (const text of formatChargeJson(report)) await printAndWait(text);
  else printReport(report);
}

async function listStatements(folder: OpenFolder): Promise<void> {
  printStatements(await (await openMatched(folder)).reports.list());
}

async function remove(folder: OpenFolder, number: number): Promise<void> {
  await (await openCore(folder)).statements.imports.remove(number, null);
  print(`Removed statement ${number}, with the charges that no other statement has.`);
}

export function addChargeCommands(program: Command): void {
  const charges = program
    .command('charges')
    .description('import card statements, and tie them to receipts');

  addDataCommand(charges, 'import <file>', "show what is in a bank's CSV, and keep it")
    .addOption(new Option('--dates <order>', 'where the file does not tell').choices(DATE_ORDERS))
    .addOption(new Option('--charges <sign>', 'where the file does not tell').choices(CHARGE_SIGNS))
    .option('--holder <name>', 'whose card it is, for a file that names no card or person')
    .option('--encoding <name>', 'for a file that is neither Unicode nor windows-1252')
    .option('--dry-run', 'keep nothing')
    .action(withDatabase(importFile));

  addDataCommand(
    charges,
    'list',
    'show each charge as tied, explained or open, and the sums by person',
  )
    .option('--statement <number>', 'only those of this statement', parseStatementNumber)
    .option('--json', 'print the charges as JSON')
    .addOption(new Option('--csv', 'print the CSV that the office exports').conflicts('json'))
    .action(withDatabase(list));

  addDataCommand(charges, 'statements', 'show the statements and their sums').action(
    withDatabase(listStatements),
  );

  addDataCommand(charges, 'remove', 'take back a wrong import')
    .argument('<number>', "the statement's number", parseStatementNumber)
    .action(withDatabase(remove));
}
