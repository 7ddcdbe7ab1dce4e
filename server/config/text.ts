import { analyse } from 'chardet';

/**
 * Reads what Notepad and Excel write: Unicode wherever the bytes allow it, however few its accents,
 * or else the Western code page. Other code pages look too much alike to guess, and must be named.
 */
export function decodeText(bytes: Uint8Array, encoding?: string): string {
  // The added line end keeps a final é from passing as an unfinished UTF-8 sequence.
  const sample = Buffer.concat([bytes, Buffer.from('\n')]);
  const unicode = analyse(sample).find((match) => match.name.startsWith('UTF'));
  // A file whose code page was named may since have been saved as Unicode.
  const name = unicode?.confidence === 100 ? unicode.name : (encoding ?? unicode?.name);
  // Without `stream`, Node 20 takes windows-1252 for Latin-1 and loses ’ and €.
  return new TextDecoder(name ?? 'windows-1252').decode(bytes, { stream: true });
}
