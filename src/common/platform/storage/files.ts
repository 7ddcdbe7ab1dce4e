import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { fs, makeFolder, toPath, remove, toUri } from './disk';
import type { Files } from '../../interfaces/platform';

/** Android's manifest does the same for the whole app. */
async function keepOutOfICloud(folders: string[]): Promise<void> {
  for (const folder of folders) {
    await makeFolder(folder);
    // The path is parsed as a URL, and "Application Support" has a space.
    await BlobUtil.ios.excludeFromBackupKey(encodeURI(folder));
  }
}

export function createFiles(): Files {
  const root = `${fs.dirs.DocumentDir}/captures`;
  const pages = `${root}/pages`;
  const partial = `${root}/partial`;
  let prepared: Promise<void> | undefined;

  async function prepare(): Promise<void> {
    await remove(partial);
    await makeFolder(pages);
    await makeFolder(partial);
    if (Platform.OS === 'ios') {
      await keepOutOfICloud([root, `${fs.dirs.LibraryDir}/Application Support/async-storage`]);
    }
  }

  function ready(): Promise<void> {
    prepared ??= prepare().catch((error: unknown) => {
      prepared = undefined;
      throw error;
    });
    return prepared;
  }

  const exists = (name: string): Promise<boolean> => fs.exists(`${pages}/${name}`);

  return {
    async keep(file, name) {
      await ready();
      // A copy can be cut short; a move within one volume cannot.
      try {
        await fs.cp(toPath(file.uri), `${partial}/${name}`);
        await fs.mv(`${partial}/${name}`, `${pages}/${name}`);
      } catch (error) {
        await remove(`${partial}/${name}`);
        throw error;
      }
    },
    async open(name) {
      return (await exists(name)) ? { uri: toUri(`${pages}/${name}`), release() {} } : null;
    },
    size: async (name) => ((await exists(name)) ? (await fs.stat(`${pages}/${name}`)).size : null),
    async list() {
      await ready();
      return fs.ls(pages);
    },
    remove: (name) => remove(`${pages}/${name}`),
  };
}
