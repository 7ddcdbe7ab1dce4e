import BlobUtil from 'react-native-blob-util';
import type { Picture } from '../../interfaces/pictures';

// The phone's file system. blob-util takes plain paths; the picture libraries take `file://` URIs.

export const { fs } = BlobUtil;

export function toUri(path: string): string {
  return `file://${encodeURI(path).replace(/[#?]/g, encodeURIComponent)}`;
}

/** A picked PDF's copy keeps whatever follows the last dot of its name, such as `#12, Acme`. */
export function toPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** A picture in a cache folder, which releasing deletes. */
export function temporaryPicture(path: string): Picture {
  return {
    uri: toUri(path),
    // A file that cannot be deleted is left for the system to clear from the cache.
    release: () => void fs.unlink(path).catch(() => {}),
  };
}

export async function remove(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    // Android fails on a path that is already gone.
    if (await fs.exists(path)) throw error;
  }
}

export async function makeFolder(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (!(await fs.isDir(path))) throw error;
  }
}
