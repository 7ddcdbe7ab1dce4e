/** From `start` up to, and not including, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

/** A request body that the HTTP adapter streams from the page files: all of one, or a range. */
export class FileBody {
  constructor(
    readonly name: string,
    readonly range?: ByteRange,
  ) {}
}

export type TransportFault = 'certificate' | 'missingFile';

/** A cause that an HTTP adapter could name. Any other rejection counts as a lost connection. */
export class TransportError extends Error {
  constructor(readonly fault: TransportFault) {
    super(fault);
  }
}
