import { analyse } from 'chardet';

/**
 * Reads what Notepad and Excel write: Unicode wherever the bytes allow it, however few its accents,
 * or else the Western code page. Other code pages look too much alike to guess, and must be named.
 */
export function decodeText(bytes: Buffer, encoding?: string): string {
  const name = encoding ?? analyse(bytes).find((match) => match.name.startsWith('UTF'))?.name;
  // Without `stream`, Node 20 takes windows-1252 for Latin-1 and loses ’ and €.
  return new TextDecoder(name ?? 'windows-1252').decode(bytes, { stream: true });
}
