import { toDay } from '../../src/common/utils/days';
import type { DocumentRecord } from '../store/record';

export const PLACEHOLDER = /\{([^{}]*)\}/g;
const LABEL_SUFFIX = '.label';
/** What Windows bars, and what could hide or reorder part of a name. */
export const UNSAFE = /[<>:"/\\|?*\p{Cc}\p{Cs}\p{Bidi_Control}\uFFFE\uFFFF]/gu;
const LONGEST_PATTERN_BYTES = 120;

/** What a name may hold besides fields. A field of the same key wins, except over `id`. */
const FACTS: Record<string, (record: DocumentRecord) => string> = {
  id: ({ serverDocId }) => serverDocId,
  type: ({ serverTypeId }) => serverTypeId,
  username: ({ username }) => username,
  displayName: ({ displayName }) => displayName,
  received: ({ receivedAt }) => toDay(Date.parse(receivedAt)),
  receivedMonth: ({ receivedAt }) => toDay(Date.parse(receivedAt)).slice(0, 7),
  refund: ({ refund }) => (refund ? 'refund' : ''),
};

function stripLabelSuffix(placeholder: string): string {
  return placeholder.endsWith(LABEL_SUFFIX)
    ? placeholder.slice(0, -LABEL_SUFFIX.length)
    : placeholder;
}

/** Says which placeholder is not a field's, a fact's or one of `others`, if any. */
export function findUnknownPlaceholder(
  pattern: string,
  fieldKeys: string[],
  others: readonly string[] = [],
): string | undefined {
  const known = [...new Set([...fieldKeys, ...Object.keys(FACTS), ...others])];
  for (const [, name = ''] of pattern.matchAll(PLACEHOLDER)) {
    if (known.includes(name) || fieldKeys.includes(stripLabelSuffix(name))) continue;
    return `There is no {${name}}. Choose from ${known.map((key) => `{${key}}`).join(', ')}`;
  }
  return undefined;
}

/** What is wrong with a queue's `fileName`, if anything. */
export function findPatternMistake(pattern: string, fieldKeys: string[]): string | undefined {
  const unknown = findUnknownPlaceholder(pattern, fieldKeys);
  if (unknown) return unknown;
  if (Buffer.byteLength(pattern) > LONGEST_PATTERN_BYTES) return 'This is too long for a file name';
  if (/\.pdf$/i.test(pattern)) return 'Leave out ".pdf", which is added';
  const segments = pattern.replace(PLACEHOLDER, 'x').split('/');
  if (segments.some((segment) => /^[. ]*$/.test(segment))) {
    return 'Give a name between the slashes. The path starts in the folder of the queue';
  }
  const barred = segments.join('').match(UNSAFE) ?? segments.join('').match(/[{}]/);
  return barred ? `A file name cannot hold ${JSON.stringify(barred[0])}` : undefined;
}

export function readPlaceholder(record: DocumentRecord, name: string): string {
  if (name === 'id') return record.serverDocId;
  const key = stripLabelSuffix(name);
  const label = name === key ? undefined : record.listLabels?.[key];
  return label ?? record.fieldValues[key] ?? FACTS[name]?.(record) ?? '';
}
