import { Platform } from 'react-native';
import { getBundleId } from 'react-native-device-info';
import { fs, remove } from './disk';

const PICKER_FOLDER = 'react-native-image-crop-picker';
const ANY = /./;

/** Each folder in which temporary pictures are written, and which of its names are theirs. */
function listTemporaryFolders(): [folder: string, names: RegExp][] {
  const { CacheDir, DocumentDir } = fs.dirs;
  const isIos = Platform.OS === 'ios';
  // blob-util has no name for iOS's temporary folder, which is beside Documents.
  const temporary = isIos ? DocumentDir.replace(/[^/]+$/, 'tmp') : CacheDir;
  return [
    [temporary, isIos ? /^[\dA-F-]{36}\.jpe?g$/ : /^VisionCamera_/],
    [`${temporary}/${PICKER_FOLDER}`, ANY],
    [`${temporary}/${getBundleId()}-Inbox`, ANY],
    [`${CacheDir}/ImageManipulator`, ANY],
    [`${CacheDir}/DocumentPicker`, ANY],
    [`${CacheDir}/GLView`, ANY],
    [`${CacheDir}/uploads`, ANY],
  ];
}

async function listPaths([folder, names]: [string, RegExp]): Promise<string[]> {
  const found = (await fs.isDir(folder)) ? await fs.ls(folder) : [];
  return found.filter((name) => names.test(name)).map((name) => `${folder}/${name}`);
}

/**
 * Removes the temporary pictures that a killed app left, whose originals can hold a location.
 * Call at launch, before any screen can make a new one.
 */
export async function removeLeftoverPictures(): Promise<void> {
  const paths = await Promise.all(listTemporaryFolders().map(listPaths));
  await Promise.all(paths.flat().map(remove));
}
