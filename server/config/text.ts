import { analyse } from 'chardet';

/** What Notepad and Excel write. Other code pages look too much alike to guess, and must be named. */
const USUAL_ENCODINGS = /^(UTF-8|UTF-16.E|ISO-8859-1|windows-1252)$/;

export function decodeText(bytes: Buffer, encoding?: string): string {
  const name = encoding ?? analyse(bytes).find((match) => USUAL_ENCODINGS.test(match.name))?.name;
  // Without `stream`, Node 20 takes windows-1252 for Latin-1 and loses ’ and €.
  return new TextDecoder(name).decode(bytes, { stream: true });
}
