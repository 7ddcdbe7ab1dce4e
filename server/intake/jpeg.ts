import { Refusal } from '../errors';

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
/** Any number of 0xff bytes may stand before a marker. */
const FILL = 0xffff;
const HUFFMAN_TABLE = 0xffc4;
const QUANTIZATION_TABLE = 0xffdb;
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
/** Baseline, extended and progressive: the kinds of frame that a PDF can hold. */
const FRAMES = [0xffc0, 0xffc1, 0xffc2];
/** A segment's marker and length, then a frame's precision, height, width and channels. */
const SEGMENT_HEAD_BYTES = 10;
const NOTHING = Buffer.alloc(0);

function notJpeg(detail = 'The page is not a JPEG image.'): Refusal {
  return new Refusal('not_jpeg', detail);
}

function isUsableFrame(head: Buffer): boolean {
  const [height, width] = [head.readUInt16BE(5), head.readUInt16BE(7)];
  return head[4] === 8 && height > 0 && width > 0 && [1, 3, 4].includes(head.readUInt8(9));
}

function isMetadataOrTable(marker: number): boolean {
  return marker === HUFFMAN_TABLE || (marker >= QUANTIZATION_TABLE && marker < FILL);
}

/** How many fill bytes stand at `start`, before the 0xff that belongs to the marker. */
function fillBytesAt(bytes: Buffer, start: number): number {
  let end = start;
  while (bytes[end + 1] === 0xff) end++;
  return end - start;
}

/**
 * Checks a JPEG's structure as it streams by: whole segments, a frame, a scan, and the end marker
 * that a cut-off upload lacks. It does not decode the picture.
 */
export class JpegCheck {
  private stage: 'start' | 'segments' | 'scan' | 'ended' = 'start';
  private hasFrame = false;
  /** The few bytes that ended the last chunk and mean nothing without the next. */
  private carried: Buffer = NOTHING;
  private toSkip = 0;

  feed(chunk: Buffer): void {
    let bytes = this.carried.length > 0 ? Buffer.concat([this.carried, chunk]) : chunk;
    this.carried = NOTHING;
    while (this.stage !== 'ended') {
      const skipped = Math.min(this.toSkip, bytes.length);
      this.toSkip -= skipped;
      bytes = bytes.subarray(skipped);
      if (this.stage === 'scan') return this.seekEnd(bytes);
      if (bytes.length < SEGMENT_HEAD_BYTES) {
        this.carried = bytes;
        return;
      }
      this.toSkip = this.readSegment(bytes);
    }
  }

  finish(): void {
    if (this.stage === 'start') throw notJpeg();
    if (this.stage !== 'ended') throw notJpeg('The JPEG image is cut short.');
  }

  private seekEnd(bytes: Buffer): void {
    if (bytes.includes(END_OF_IMAGE)) this.stage = 'ended';
    else if (bytes.at(-1) === 0xff) this.carried = bytes.subarray(-1);
  }

  /** Returns the segment's length. */
  private readSegment(head: Buffer): number {
    const marker = head.readUInt16BE(0);
    if (this.stage === 'start') {
      if (marker !== START_OF_IMAGE) throw notJpeg();
      this.stage = 'segments';
      return 2;
    }
    if (marker === FILL) return fillBytesAt(head, 0);
    const length = head.readUInt16BE(2);
    if (length < 2) throw notJpeg();
    if (FRAMES.includes(marker) && isUsableFrame(head)) this.hasFrame = true;
    else if (marker === START_OF_SCAN && this.hasFrame) this.stage = 'scan';
    else if (!isMetadataOrTable(marker)) throw notJpeg();
    return 2 + length;
  }
}

export function isWholeJpeg(bytes: Buffer): boolean {
  const check = new JpegCheck();
  try {
    check.feed(bytes);
    check.finish();
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** The same picture for pdfkit, which misreads fill bytes. It takes a JPEG that passed the check. */
export function withoutFillBytes(jpeg: Buffer): Buffer {
  const kept: Buffer[] = [];
  let keptTo = 0;
  for (let at = 2; ; at += 2 + jpeg.readUInt16BE(at + 2)) {
    const fill = fillBytesAt(jpeg, at);
    if (fill > 0) {
      kept.push(jpeg.subarray(keptTo, at));
      keptTo = at += fill;
    }
    if (jpeg.readUInt16BE(at) === START_OF_SCAN) break;
  }
  return kept.length > 0 ? Buffer.concat([...kept, jpeg.subarray(keptTo)]) : jpeg;
}
