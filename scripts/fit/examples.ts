import * as z from 'zod';
import { rowsOfAll } from '../../src/common/reading/rows';
import { listMerchants } from '../../src/common/reading/receipt/merchantOptions';
import { listAmounts } from '../../src/common/reading/receipt/money';
import type { Field, Option } from '../../src/common/reading/receipt/chances';
import { toNameKey } from '../../src/common/reading/businessNames';
import type { PaperPage } from '../../src/common/reading';
import { runAtOnce } from '../../src/common/utils/pausable';
import { doubtLogo, printedPage, printedRows } from '../../test/receipts/printedPage';
import { type Sample, SAMPLES } from '../../test/receipts/samples';
import * as wordings from '../../test/receipts/wordings';
import { linesSchema } from '../readingFilter';
import type { Example } from './softmax';

/** In `truth`, an absent field is unknown, and null is not printed. */
export interface LabelledReceipt {
  pages: PaperPage[];
  truth: Partial<Record<Field, string | null>>;
  merchantAlso?: string[];
  locale?: string;
}

const pagesSchema = z.array(z.object({ lines: linesSchema, continues: z.boolean().optional() }));
export const labelledSchema = z
  .object({
    lines: linesSchema.default([]),
    pages: pagesSchema.optional(),
    locale: z.string(),
    truth: z.object({
      total: z.string().nullish(),
      tax: z.string().nullish(),
      merchant: z.string().nullish(),
    }),
    merchantAlso: z.array(z.string()).optional(),
  })
  .transform(({ lines, pages, ...rest }): LabelledReceipt => ({
    ...rest,
    pages: pages ?? [{ lines }],
  }));

export function listOptions(
  field: Field,
  { pages, truth, merchantAlso = [] }: LabelledReceipt,
): Example['options'] {
  const rows = runAtOnce(rowsOfAll(pages));
  if (field !== 'merchant') {
    const options: Option[] = runAtOnce(listAmounts(rows))[field];
    return options.map(({ key, clues }) => ({ key, clues, isRight: key === truth[field] }));
  }
  const names = truth.merchant ? [truth.merchant, ...merchantAlso].map(toNameKey) : [];
  return runAtOnce(listMerchants(rows)).map(({ key, clues, name }) => ({
    key,
    clues,
    isRight: names.includes(toNameKey(name)),
  }));
}

function invent(field: Field, rows: string, value?: string): LabelledReceipt {
  return { pages: [printedRows(rows)], truth: { [field]: value ?? null } };
}

const PHOTOS = [
  undefined,
  ...[-1, 1].flatMap((way) => [
    { sag: way },
    { skew: 1.1 * way, degrees: 5 * way },
    { curl: way, wave: way / 2 },
  ]),
];

/** They show what real sets lack, such as hotel bills, gift cards and trade counters. */
export const INVENTED: LabelledReceipt[] = [
  ...[...wordings.TOTAL_WORDINGS, ...wordings.REFUND_WORDINGS].map((rows) =>
    invent('total', rows, '42.50'),
  ),
  ...wordings.WITHOUT_TOTAL.map((rows) => invent('total', rows)),
  ...wordings.MISREAD_TOTALS.map(([rows, total]) => invent('total', rows, total)),
  ...wordings.TAX_WORDINGS.map((rows) => invent('tax', rows, '2.50')),
  ...wordings.WITHOUT_TAX.map((rows) => invent('tax', rows)),
  ...wordings.MERCHANT_WORDINGS.map((rows) => invent('merchant', rows, 'Acme Lumber')),
  ...wordings.ODD_NAMES.map((name) => invent('merchant', `${name}|12 Oak St`, name)),
  ...wordings.OTHER_MERCHANTS.map(([rows, name]) => invent('merchant', rows, name)),
  ...wordings.WITHOUT_MERCHANT.map((rows) => invent('merchant', rows)),
  ...wordings.DOUBTFUL_LOGOS.map(([rows, merchant = null]) => ({
    pages: [doubtLogo(printedRows(rows))],
    truth: { merchant },
  })),
  ...Object.values<Sample>(SAMPLES).flatMap(
    ({ print, expected: { total, tax = null, merchant } }) =>
      PHOTOS.map((photo) => ({
        pages: [printedPage(print, photo)],
        truth: { total, tax, merchant: photo ? undefined : merchant },
      })),
  ),
];
