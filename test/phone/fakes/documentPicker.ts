import { randomUUID } from 'node:crypto';
import type { DocumentPickerOptions, DocumentPickerResult } from 'expo-document-picker';
import { Platform } from 'react-native';
import { folders, iosTemporaryFolder, phone } from '../phone';
import { writeFile } from './cache';
import { getBundleId } from './deviceInfo';

/** What the user picks next. With nothing here, they back out. An Android provider may hide a size. */
export const documentPicker: { file?: { name: string; bytes: Buffer; hidesSize?: boolean } } = {};

const toUri = (path: string): string => `file://${encodeURI(path)}`;

export async function getDocumentAsync({
  copyToCacheDirectory = true,
}: DocumentPickerOptions): Promise<DocumentPickerResult> {
  const { file } = documentPicker;
  if (!file) return { canceled: true, assets: null };
  const { name, bytes, hidesSize } = file;
  let uri = `content://drive/${randomUUID()}`;
  if (Platform.OS === 'ios') {
    uri = toUri(writeFile(`${iosTemporaryFolder}/${getBundleId()}-Inbox/${name}`, bytes));
  } else phone.providedFiles.set(uri, bytes);

  if (copyToCacheDirectory) {
    if (Platform.OS === 'android') phone.freezes.push('a download on the UI thread');
    uri = toUri(writeFile(`${folders.CacheDir}/DocumentPicker/${randomUUID()}.pdf`, bytes));
  }
  const size = hidesSize ? undefined : bytes.length;
  return { canceled: false, assets: [{ uri, name, size, lastModified: 0 }] };
}
