import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Platform } from 'react-native';
import { newId } from '../system/ids';
import { fs, makeFolder, toPath, temporaryPicture } from '../storage/disk';
import type { Pdfs, PickedPdf } from '../../interfaces/pdfs';

type Parser = typeof import('../../utils/countPdfPages');

/** iOS hands over a copy in its Inbox folder, and Android a provider's URI, perhaps in the cloud. */
function describePicked({ uri, name, size }: DocumentPickerAsset): PickedPdf {
  const folder = `${fs.dirs.CacheDir}/DocumentPicker`;
  const path = `${folder}/${newId()}.pdf`;
  const copy = temporaryPicture(path);
  const inInbox = Platform.OS === 'ios' ? temporaryPicture(toPath(uri)) : undefined;
  return {
    uri: copy.uri,
    name,
    bytes: size ?? 0,
    async fetch() {
      await makeFolder(folder);
      await (inInbox ? fs.mv(toPath(uri), path) : fs.cp(uri, path));
      return (await fs.stat(path)).size;
    },
    release: () => [copy, inInbox].forEach((file) => file?.release()),
  };
}

export const pdfs: Pdfs = {
  async pick({ multiple }) {
    // The picker would copy on Android's UI thread, and on iOS leave the first copy behind.
    const options = { type: 'application/pdf', copyToCacheDirectory: false, multiple };
    return (await getDocumentAsync(options)).assets?.map(describePicked) ?? [];
  },

  async inspect(file) {
    // Loaded here, so that the parser adds nothing to the time that a launch takes.
    // eslint-disable-next-line @typescript-eslint/no-require-imports, no-restricted-globals
    const parser = require('../../utils/countPdfPages') as Parser;
    return parser.countPdfPages((await fs.readFile(toPath(file.uri), 'base64')) as string);
  },
};
