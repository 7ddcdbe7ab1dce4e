import { Refusal } from '../errors';
import { asBuffer } from '../utils/asBuffer';
import { LimitedProcess } from '../utils/limitedProcess';

const drawer = new LimitedProcess<Uint8Array | null>(__dirname, 'thumbnailProcess');

/** Throws a Refusal if there is none. The page itself can be opened all the same. */
export async function drawThumbnail(read: () => Promise<Buffer>): Promise<Buffer> {
  const outcome = await drawer.run(read);
  if ('result' in outcome && outcome.result) return asBuffer(outcome.result);
  if ('failure' in outcome && outcome.failure === 'unavailable') {
    throw new Refusal('busy', 'The thumbnail could not be drawn just now.');
  }
  throw new Refusal('not_found', 'This page is too large or too damaged for a thumbnail.');
}
