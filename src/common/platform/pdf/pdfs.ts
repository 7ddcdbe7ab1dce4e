import { getDocumentAsync } from 'expo-document-picker';
import { fs, pathOf, temporaryPicture } from '../storage/disk';
import type { Pdfs } from '../../interfaces/pdfs';

type Parser = typeof import('../../utils/countPdfPages');

export function createPdfs(): Pdfs {
  return {
    async pick() {
      const { assets } = await getDocumentAsync({ type: 'application/pdf' });
      const [picked] = assets ?? [];
      if (!picked) return null;
      // The picker's own copy. Its size is measured, since an Android provider may state none.
      const path = pathOf(picked.uri);
      const { size: bytes } = await fs.stat(path);
      return { ...temporaryPicture(path), name: picked.name, bytes };
    },

    async inspect(file) {
      // Loaded here, so that the parser adds nothing to the time that a launch takes.
      // eslint-disable-next-line @typescript-eslint/no-require-imports, no-restricted-globals
      const parser = require('../../utils/countPdfPages') as Parser;
      return parser.countPdfPages((await fs.readFile(pathOf(file.uri), 'base64')) as string);
    },
  };
}
