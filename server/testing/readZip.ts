import { inflateRawSync } from 'node:zlib';

const [ENTRY, DESCRIPTOR] = [0x04034b50, 0x08074b50];
const [DEFLATED, SIZE_FOLLOWS] = [8, 8];

/** Reads a zip from its start, as Java's ZipInputStream does, and refuses what that refuses. */
export function readZip(zip: Buffer): Map<string, Buffer> {
  const files = new Map<string, Buffer>();
  for (let at = 0; zip.readUInt32LE(at) === ENTRY;) {
    const nameEnd = at + 30 + zip.readUInt16LE(at + 26);
    const name = zip.toString('utf8', at + 30, nameEnd);
    if (zip.readUInt16LE(at + 6) & SIZE_FOLLOWS && zip.readUInt16LE(at + 8) !== DEFLATED) {
      throw new Error(`Nothing tells where ${name} ends`);
    }
    const start = nameEnd + zip.readUInt16LE(at + 28);
    const { buffer, engine } = inflateRawSync(zip.subarray(start), { info: true }) as unknown as {
      buffer: Buffer;
      engine: { bytesWritten: number };
    };
    files.set(name, buffer);
    at = start + engine.bytesWritten;
    if (zip.readUInt32LE(at) === DESCRIPTOR) at += 16;
  }
  return files;
}
