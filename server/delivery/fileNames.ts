import { dayOf } from '../../src/common/utils/days';
import type { DocumentRecord } from '../intake/record';

const PLACEHOLDER = /\{([^{}]*)\}/g;
const LABEL_SUFFIX = '.label';
/** What Windows bars, and what could hide or reorder part of a name. */
const UNSAFE = /[<>:"/\\|?*\p{Cc}\p{Cs}\p{Bidi_Control}\uFFFE\uFFFF]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i;
/** Leaves 80 of Windows' 260 characters for the queue's own folder and the extension. */
const LONGEST_PATH_BYTES = 180;
const LONGEST_VALUE = 80;
const LONGEST_PATTERN_BYTES = 120;
const FOLDER_WITHOUT_VALUE = 'none';

/** What a name may hold besides fields. A field of the same key wins, except over `id`. */
const FACTS: Record<string, (record: DocumentRecord) => string> = {
  id: ({ serverDocId }) => serverDocId,
  type: ({ serverTypeId }) => serverTypeId,
  username: ({ username }) => username,
  displayName: ({ displayName }) => displayName,
  received: ({ receivedAt }) => dayOf(Date.parse(receivedAt)),
  receivedMonth: ({ receivedAt }) => dayOf(Date.parse(receivedAt)).slice(0, 7),
  refund: ({ refund }) => (refund ? 'refund' : ''),
};

export interface DeliveryName {
  /** Below the queue's folder, outermost first. */
  subfolders: string[];
  /** The name of the PDF and of the index, without an extension. */
  stem: string;
}

function keyOf(placeholder: string): string {
  return placeholder.endsWith(LABEL_SUFFIX)
    ? placeholder.slice(0, -LABEL_SUFFIX.length)
    : placeholder;
}

/** What is wrong with a queue's `fileName`, if anything. */
export function fileNameMistake(pattern: string, fieldKeys: string[]): string | undefined {
  const known = [...new Set([...fieldKeys, ...Object.keys(FACTS)])];
  for (const [, name = ''] of pattern.matchAll(PLACEHOLDER)) {
    if (known.includes(name) || fieldKeys.includes(keyOf(name))) continue;
    return `There is no {${name}}. Choose from ${known.map((key) => `{${key}}`).join(', ')}`;
  }
  if (Buffer.byteLength(pattern) > LONGEST_PATTERN_BYTES) return 'This is too long for a file name';
  if (/\.pdf$/i.test(pattern)) return 'Leave out ".pdf", which is added';
  const parts = pattern.replace(PLACEHOLDER, 'x').split('/');
  if (parts.some((part) => /^[. ]*$/.test(part))) {
    return 'Give a name between the slashes. The path starts in the folder of the queue';
  }
  const barred = parts.join('').match(UNSAFE) ?? parts.join('').match(/[{}]/);
  return barred ? `A file name cannot hold ${JSON.stringify(barred[0])}` : undefined;
}

function valueOf(record: DocumentRecord, name: string): string {
  if (name === 'id') return record.serverDocId;
  const key = keyOf(name);
  const label = name === key ? undefined : record.listLabels?.[key];
  return label ?? record.fieldValues[key] ?? FACTS[name]?.(record) ?? '';
}

/** Windows drops dots and spaces at the end, and a dot at the start hides a file. */
function safePart(text: string): string {
  const part = text.replace(/\s+/g, ' ').replace(/^[. ]+|[. ]+$/g, '');
  return WINDOWS_DEVICE.test(part) ? `_${part}` : part || FOLDER_WITHOUT_VALUE;
}

function partsOf(pattern: string, record: DocumentRecord, longestValue: number): string[] {
  const fill = (_: string, name: string): string => {
    const value = valueOf(record, name).normalize().replace(/\s+/g, ' ').replace(UNSAFE, '_');
    return name === 'id' ? value : [...value].slice(0, longestValue).join('');
  };
  return pattern.split('/').map((part) => safePart(part.replace(PLACEHOLDER, fill)));
}

/** The file's name always holds the id, so that two documents never get the same one. */
export function deliveryNameOf(record: DocumentRecord, fileName = '{id}'): DeliveryName {
  const pattern = /\{id\}[^/]*$/.test(fileName) ? fileName : `${fileName} {id}`;
  for (let longestValue = LONGEST_VALUE; ; longestValue--) {
    const parts = partsOf(pattern, record, longestValue);
    if (longestValue === 0 || Buffer.byteLength(parts.join('/')) <= LONGEST_PATH_BYTES) {
      return { subfolders: parts.slice(0, -1), stem: parts.at(-1) ?? record.serverDocId };
    }
  }
}
