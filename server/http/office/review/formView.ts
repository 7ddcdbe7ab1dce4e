import type { FieldDef } from '../../../../src/common/model/docTypes';
import { KINDS } from '../../../../src/common/model/kinds';
import { formatCents } from '../../../../src/common/model/money';
import type { PageText } from '../../../../src/common/model/page';
import { english } from '../../../../src/common/strings/english';
import { fieldErrors } from '../../../../src/common/strings/fields';
import { isDay } from '../../../../src/common/utils/days';
import type { Settings } from '../../../config/settings';
import { findListLabels } from '../../../intake/listLabels';
import { findFields } from '../../../office/catalog/facts';
import { findDoubts, type DoubtCode } from '../../../office/review/doubts';
import {
  findPlace,
  findPrintedTotal,
  listLines,
  type Place,
  type SoughtValue,
} from '../../../office/review/places';
import type { DocumentRecord } from '../../../store/record';
import type { TypedEdit } from './typedEdit';

const DOUBTS: Record<DoubtCode, string> = {
  notPrinted: 'This amount was not found on the page.',
  longBeforeArrival: 'This is more than two months before the document arrived.',
  afterArrival: 'This is after the document arrived.',
  taxAboveTotal: 'The tax is more than the total.',
};

interface FieldView extends Omit<FieldDef, 'type'> {
  control: 'text' | 'note' | 'date' | 'choice';
  value: string;
  /** The value's label in its pick list. */
  name?: string;
  unconfirmed: boolean;
  doubt?: string;
  /** The total that the page shows instead of a doubtful one. */
  printed?: string;
  error?: string;
  /** Set if the value looks like a card number. */
  isNoCard?: boolean;
  /** A PDF's words have no place until the browser has opened it, so it looks for this. */
  sought: SoughtValue;
  place?: Omit<Place, 'text'>;
}

interface FormView {
  fields: FieldView[];
  refund?: { checked: boolean; unconfirmed: boolean };
  /** Those of fields that the form no longer has. */
  formerValues: [key: string, value: string][];
  isEdited: boolean;
  cardWords: typeof english.details;
}

interface Sources {
  settings: Settings;
  pageTexts: PageText[];
  isConfirmed(key: string): boolean;
  edit?: TypedEdit;
  errors?: Record<string, string>;
}

/** Each must be able to hold the stored value, which an earlier form may have allowed. */
function chooseControl({ key, type, choices }: FieldDef, value: string): FieldView['control'] {
  if (key === 'note' || /[\r\n]/.test(value)) return 'note';
  if (choices) return 'choice';
  return type === 'date' && (!value || isDay(value)) ? 'date' : 'text';
}

function explainError(error: string | undefined): string | undefined {
  return error === fieldErrors.negative ? `${error}. For money coming back, tick Refund` : error;
}

function buildFieldViews(record: DocumentRecord, sources: Sources): FieldView[] {
  const { settings, pageTexts, isConfirmed, edit, errors } = sources;
  const fields = findFields(record, settings.docTypes);
  const storedNames = {
    ...findListLabels(fields, record.fieldValues, settings.lists),
    ...record.listLabels,
  };
  const typedNames = findListLabels(fields, edit?.values ?? {}, settings.lists);
  const doubts = findDoubts(record, fields, pageTexts);
  const lines = listLines(pageTexts);

  return fields.map((field) => {
    const { key, type, choices } = field;
    const [stored = '', typed] = [record.fieldValues[key], edit?.values[key]];
    const isOpen = typed === undefined && !isConfirmed(key);
    const doubt = isOpen ? doubts.find((one) => one.key === key)?.code : undefined;
    const printed = doubt === 'notPrinted' ? findPrintedTotal(lines) : undefined;
    const sought = {
      key,
      type,
      value: printed ? formatCents(printed.cents) : stored,
      name: storedNames[key],
      isBusiness: key === KINDS[record.kind].business,
    };
    const place = printed ?? findPlace(sought, lines);
    return {
      ...field,
      choices: choices && [...new Set(['', ...choices, stored])],
      control: chooseControl(field, typed ?? stored),
      value: typed ?? stored,
      name: typed === undefined ? storedNames[key] : typedNames?.[key],
      unconfirmed: isOpen && record.suggestedKeys.includes(key),
      doubt: doubt && DOUBTS[doubt],
      printed: printed && sought.value,
      error: explainError(errors?.[key]),
      isNoCard: edit?.isNoCard[key],
      sought,
      place: place?.box[2] ? { page: place.page, box: place.box } : undefined,
    };
  });
}

/** The form, holding what the clerk has typed or else the document's values. */
export function buildFormView(record: DocumentRecord, sources: Sources): FormView {
  const { edit, isConfirmed } = sources;
  const fields = buildFieldViews(record, sources);
  return {
    fields,
    refund: KINDS[record.kind].refundable && {
      checked: edit?.refund ?? !!record.refund,
      unconfirmed: record.suggestedKeys.includes('refund') && !isConfirmed('refund'),
    },
    formerValues: Object.entries(record.fieldValues).filter(
      ([key]) => !fields.some((field) => field.key === key),
    ),
    isEdited: Object.keys(edit?.values ?? {}).length > 0 || edit?.refund !== undefined,
    cardWords: english.details,
  };
}
