import type { Capture } from '../model/capture';
import { KINDS } from '../model/kinds';
import { formatCents, parseMoney } from '../model/money';
import { strings } from '../strings';

const NO_BREAK = '\u00a0';

export interface Summary {
  /** The key field: what the user knows the document by. */
  title: string;
  amount?: string;
  /** Its kind, reference and size. */
  facts: string;
}

function keyFields({ kind, fieldValues }: Capture): (string | undefined)[] {
  return KINDS[kind].summary.map(({ key, wording }) => {
    const value = fieldValues[key];
    return value && wording ? strings().summary[wording](value) : value;
  });
}

/** A draft's amount may be half typed, and is then left out. */
function amountOf(text: string): string | undefined {
  const money = parseMoney(text);
  return 'cents' in money ? formatCents(money.cents).replace(/\B(?=(\d{3})+\.)/g, ',') : undefined;
}

export function summarize(capture: Capture): Summary {
  const { kind, fieldValues, pages, corrects } = capture;
  const [key, reference] = keyFields(capture).filter((text) => text?.trim());
  // An administrator may have replaced every default field.
  const title = key ?? Object.values(fieldValues).find((text) => text.trim());
  const size = pages.length > 1 && strings().pages.count(pages.length).replace(' ', NO_BREAK);
  return {
    title: title ?? strings().summary.untitled,
    amount: amountOf(fieldValues.total ?? fieldValues.amount ?? ''),
    facts: [corrects && strings().status.correction, strings().kinds[kind], reference, size]
      .filter(Boolean)
      .join(' · '),
  };
}
