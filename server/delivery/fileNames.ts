import { PLACEHOLDER, readPlaceholder, UNSAFE } from '../config/fileNamePattern';
import type { DocumentRecord } from '../store/record';

const WINDOWS_DEVICE = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i;
/** Leaves 80 of Windows' 260 characters for the queue's own folder and the extension. */
const LONGEST_PATH_BYTES = 180;
const LONGEST_VALUE = 80;
const FOLDER_WITHOUT_VALUE = 'none';

export interface DeliveryName {
  /** Below the queue's folder, outermost first. */
  subfolders: string[];
  /** The name of the PDF and of the index, without an extension. */
  stem: string;
}

/** Windows drops dots and spaces at the end, and a dot at the start hides a file. */
function makeSafe(text: string): string {
  const part = text.replace(/\s+/g, ' ').replace(/^[. ]+|[. ]+$/g, '');
  return WINDOWS_DEVICE.test(part) ? `_${part}` : part || FOLDER_WITHOUT_VALUE;
}

/** The subfolders, then the stem. */
function fillPattern(pattern: string, record: DocumentRecord, longestValue: number): string[] {
  const fill = (_: string, name: string): string => {
    const value = readPlaceholder(record, name)
      .normalize()
      .replace(/\s+/g, ' ')
      .replace(UNSAFE, '_');
    return name === 'id' ? value : [...value].slice(0, longestValue).join('');
  };
  return pattern.split('/').map((part) => makeSafe(part.replace(PLACEHOLDER, fill)));
}

/** The file's name always holds the id, so that two documents never get the same one. */
export function buildDeliveryName(record: DocumentRecord, fileName = '{id}'): DeliveryName {
  const pattern = /\{id\}[^/]*$/.test(fileName) ? fileName : `${fileName} {id}`;
  for (let longestValue = LONGEST_VALUE; ; longestValue--) {
    const segments = fillPattern(pattern, record, longestValue);
    if (longestValue === 0 || Buffer.byteLength(segments.join('/')) <= LONGEST_PATH_BYTES) {
      return { subfolders: segments.slice(0, -1), stem: segments.at(-1) ?? record.serverDocId };
    }
  }
}
