// Fits the receipt reader's weights to files of labelled receipts. See docs/reading.md.
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { toLooseKey } from '../src/common/reading/businessNames';
import { choose, type Field, LEAST_CHANCE } from '../src/common/reading/receipt/chances';
import FITTED from '../src/common/reading/receipt/weights.json';
import { createChance } from '../test/scan/generator/chance';
import { distort } from './fit/distort';
import { INVENTED, type LabelledReceipt, labelledSchema, listOptions } from './fit/examples';
import { type Example, fitWeights } from './fit/softmax';

interface Source {
  receipt: LabelledReceipt;
  name: string;
  importance: number;
  /** Receipts of one merchant share a fold. Invented ones have none, and are never held back. */
  fold?: number;
}

type Case = Source & Example;

const OUTPUT = 'src/common/reading/receipt/weights.json';
const FOLDS = 4;
const DISTORTED_COPIES = 4;
const IMPORTANCE = { invented: 5, abroad: 0.4, distorted: 0.2 };

function readSources(file: string): Source[] {
  const chance = createChance(1);
  const lines = readFileSync(file, 'utf8').split('\n').filter(Boolean);
  return lines.flatMap((line) => {
    const receipt = labelledSchema.parse(JSON.parse(line));
    const merchant = toLooseKey(receipt.truth.merchant ?? `${receipt.truth.total}`).slice(0, 6);
    const fold = createHash('sha256').update(merchant).digest().readUInt8() % FOLDS;
    const importance = receipt.locale === 'en-US' ? 1 : IMPORTANCE.abroad;
    const copies = Array.from({ length: DISTORTED_COPIES }, () => ({
      receipt: { ...receipt, pages: receipt.pages.map((page) => distort(page, chance)) },
      name: 'distorted copies',
      importance: importance * IMPORTANCE.distorted,
      fold,
    }));
    return [{ receipt, name: path.basename(file), importance, fold }, ...copies];
  });
}

/** Prints the percentages right and wrong on merchants that the weights were not fitted to. */
function crossValidate(field: Field, cases: readonly Case[]): void {
  const weights = Array.from({ length: FOLDS }, (_, fold) =>
    fitWeights(cases.filter((it) => it.fold !== fold)),
  );
  const table: Record<string, Record<string, string>> = {};
  for (const name of new Set(cases.flatMap((it) => (it.fold === undefined ? [] : it.name)))) {
    const own = cases.filter((it) => it.name === name);
    const printed = own.filter(({ receipt }) => receipt.truth[field]).length;
    for (const least of [-0.15, 0, 0.15].map((step) => LEAST_CHANCE[field] + step)) {
      const answers = own.flatMap(
        (it) => choose(field, it.options, least, weights[it.fold!]) ?? [],
      );
      const right = answers.filter(({ isRight }) => isRight).length;
      const shares = [right / printed, 1 - right / answers.length].map((it) =>
        (100 * it).toFixed(1),
      );
      (table[name] ??= {})[`${field} from ${least.toFixed(2)}`] = shares.join(' / ');
    }
  }
  console.table(table);
}

const files = process.argv.slice(2);
if (files.length === 0) throw new Error('Name at least one file of labelled receipts.');
const sources: Source[] = [
  ...files.flatMap(readSources),
  ...INVENTED.map((receipt) => ({ receipt, name: 'invented', importance: IMPORTANCE.invented })),
];
// The tax's clues depend on the total, so each field is read with the weights fitted before it.
for (const field of ['total', 'tax', 'merchant'] as const) {
  const cases = sources
    .filter(({ receipt }) => receipt.truth[field] !== undefined)
    .map((source) => ({ ...source, options: listOptions(field, source.receipt) }));
  crossValidate(field, cases);
  Object.assign(FITTED, { [field]: fitWeights(cases) });
}
writeFileSync(OUTPUT, `${JSON.stringify(FITTED, null, 2)}\n`);
