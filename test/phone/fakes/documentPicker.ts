import { randomUUID } from 'node:crypto';
import type {
  DocumentPickerAsset,
  DocumentPickerOptions,
  DocumentPickerResult,
} from 'expo-document-picker';
import { Platform } from 'react-native';
import { folders, iosTemporaryFolder, phone } from '../phone';
import { writeFile } from './cache';
import { getBundleId } from './deviceInfo';

interface ChosenFile {
  name: string;
  bytes: Buffer;
  /** As an Android provider may. */
  hidesSize?: boolean;
}

/** What the user picks next. With nothing here, they back out. */
export const documentPicker: { files: ChosenFile[] } = { files: [] };

const toUri = (path: string): string => `file://${encodeURI(path)}`;

function handOver(
  { name, bytes, hidesSize }: ChosenFile,
  copyToCacheDirectory: boolean,
): DocumentPickerAsset {
  let uri = `content://drive/${randomUUID()}`;
  if (Platform.OS === 'ios') {
    uri = toUri(writeFile(`${iosTemporaryFolder}/${getBundleId()}-Inbox/${name}`, bytes));
  } else phone.providedFiles.set(uri, bytes);

  if (copyToCacheDirectory) {
    if (Platform.OS === 'android') phone.freezes.push('a download on the UI thread');
    uri = toUri(writeFile(`${folders.CacheDir}/DocumentPicker/${randomUUID()}.pdf`, bytes));
  }
  const size = hidesSize ? undefined : bytes.length;
  return { uri, name, size, lastModified: 0 };
}

export async function getDocumentAsync({
  copyToCacheDirectory = true,
  multiple = false,
}: DocumentPickerOptions): Promise<DocumentPickerResult> {
  const files = documentPicker.files.slice(0, multiple ? undefined : 1);
  if (files.length === 0) return { canceled: true, assets: null };
  return { canceled: false, assets: files.map((file) => handOver(file, copyToCacheDirectory)) };
}
