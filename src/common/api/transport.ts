/** A request body that the HTTP adapter streams from the page files. */
export class FileBody {
  constructor(readonly name: string) {}
}

export type TransportFault = 'certificate' | 'missingFile';

/** A cause that an HTTP adapter could name. Any other rejection counts as a lost connection. */
export class TransportError extends Error {
  constructor(readonly fault: TransportFault) {
    super(fault);
  }
}
