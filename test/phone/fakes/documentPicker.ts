import { randomUUID } from 'node:crypto';
import type { DocumentPickerResult } from 'expo-document-picker';
import { folders } from '../phone';
import { writeFile } from './cache';

/** What the user picks next. With nothing here, they back out. */
export const documentPicker: { file?: { name: string; bytes: Buffer } } = {};

export async function getDocumentAsync(): Promise<DocumentPickerResult> {
  const { file } = documentPicker;
  if (!file) return { canceled: true, assets: null };
  const path = `${folders.CacheDir}/DocumentPicker/${randomUUID()}.pdf`;
  writeFile(path, file.bytes);
  const asset = { uri: `file://${encodeURI(path)}`, name: file.name, lastModified: 0 };
  return { canceled: false, assets: [asset] };
}
