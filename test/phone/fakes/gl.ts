import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { renderPixels } from '../../../src/common/platform/pictures/renderPixels';
import { sharp } from '../../host';
import { phone, setAppState } from '../phone';
import { pathOfFileUri, writeToCache } from './cache';
import { pixelsSaved } from './imageManipulator';
import { nativeSource } from './nativeSource';

// expo-gl's headless context, with the faults read in its source. It cannot compile a shader, so
// `drawArrays` does what the page shader does; e2e/pageShader.spec.ts runs the real one.

const { abs, floor, max, min } = Math;
const MAX_TEXTURE_SIZE = 4096;
const NAMES = `NO_ERROR INVALID_VALUE TEXTURE_2D RGBA UNSIGNED_BYTE FRAMEBUFFER FRAMEBUFFER_COMPLETE
  SCISSOR_TEST TEXTURE0`.split(/\s+/);
const IGNORED = `shaderSource compileShader attachShader bindAttribLocation linkProgram useProgram
  texParameteri bindBuffer bufferData enableVertexAttribArray vertexAttribPointer bindFramebuffer
  viewport enable disable clearColor uniform1i`.split(/\s+/);
const CREATED = 'createProgram createShader createBuffer createFramebuffer'.split(' ');
/** These wait for the GL thread. */
const BLOCKING =
  'getProgramParameter getUniformLocation checkFramebufferStatus getError readPixels'.split(' ');

interface Texture {
  width: number;
  height: number;
  data: Uint8Array;
}
const empty = (): Texture => ({ width: 0, height: 0, data: new Uint8Array() });

function texel({ width, height, data }: Texture, x: number, y: number, channel: number) {
  const column = min(max(x * width - 0.5, 0), width - 1);
  const row = min(max(y * height - 0.5, 0), height - 1);
  let sum = 0;
  for (let down = floor(row); down < row + 1; down++) {
    for (let across = floor(column); across < column + 1; across++) {
      const weight = (1 - abs(across - column)) * (1 - abs(down - row));
      sum += weight * data[(down * width + across) * 4 + channel]!;
    }
  }
  return sum;
}

function createContext() {
  const code = Object.fromEntries(NAMES.map((name, at) => [name, at]));
  const units: Texture[] = [];
  const uniforms: Record<string, Float32Array> = {};
  const setUniform = (name: string, value: Float32Array) => void (uniforms[name] = value);
  let [unit, error, target, scissor] = [0, 0, empty(), [0, 0, 0, 0]];
  const state = { flushed: true, target: () => target };

  function load({ localUri }: { localUri: string }): Texture {
    try {
      return pixelsSaved(readFileSync(pathOfFileUri(localUri))) ?? empty();
    } catch {
      return empty();
    }
  }

  return {
    state,
    ...code,
    ...Object.fromEntries(IGNORED.map((name) => [name, () => {}])),
    ...Object.fromEntries(CREATED.map((name) => [name, () => ({ id: 1 })])),
    createTexture: empty,
    getProgramParameter: () => true,
    getUniformLocation: (_: unknown, name: string) => name,
    uniform2fv: setUniform,
    uniform3fv: setUniform,
    uniform4fv: setUniform,
    activeTexture: (name: number) => void (unit = name - code.TEXTURE0!),
    bindTexture: (_: number, texture: Texture) => void (units[unit] = texture),
    framebufferTexture2D: (...given: unknown[]) => void (target = given[3] as Texture),
    checkFramebufferStatus: () => (target.width > 0 ? code.FRAMEBUFFER_COMPLETE : -1),
    scissor: (...box: number[]) => void (scissor = box),

    texImage2D(...given: unknown[]) {
      const [width, height] = given.slice(3) as [number, number];
      const texture =
        given.length === 6
          ? load(given[5] as { localUri: string })
          : { width, height, data: (given[8] as Uint8Array) ?? new Uint8Array(width * height * 4) };
      if (max(texture.width, texture.height) > MAX_TEXTURE_SIZE) error = code.INVALID_VALUE!;
      else Object.assign(units[unit]!, texture);
    },

    drawArrays() {
      state.flushed = false;
      const [photo, paper] = units as [Texture, Texture];
      const { toX, toY, toW, part, levels } = uniforms as Record<string, ArrayLike<number>>;
      const [left = 0, top = 0, wide = 1, high = 1] = Array.from(part!);
      const [black = 0, white = 1] = Array.from(levels!);
      const dot = (row: ArrayLike<number>, u: number, v: number) =>
        row[0]! * u + row[1]! * v + row[2]!;
      const { width, height } = target;
      if (paper.width === 1 && black === 0 && white === 1) {
        // With no lighting, the browser's quicker loop can draw from the part alone.
        const within = (row: ArrayLike<number>, start: number, length: number) =>
          Array.from(row, (value, at) => (value - start * toW![at]!) / length);
        const toPhoto = [
          ...within(toX!, left, wide),
          ...within(toY!, top, high),
          ...Array.from(toW!),
        ];
        const plain = { photoScale: 1, lighting: null, blackBoxes: [], quality: 1 };
        return target.data.set(
          renderPixels(photo, { ...plain, widthPx: width, heightPx: height, toPhoto }),
        );
      }
      const page = new Uint8ClampedArray(target.data.buffer).fill(255);
      for (let at = 0; at < width * height; at++) {
        const u = ((at % width) + 0.5) / width;
        const v = (floor(at / width) + 0.5) / height;
        const x = dot(toX!, u, v) / dot(toW!, u, v);
        const y = dot(toY!, u, v) / dot(toW!, u, v);
        if (x < 0 || x > 1 || y < 0 || y > 1) continue;
        for (let channel = 0; channel < 3; channel++) {
          const colour = texel(photo, (x - left) / wide, (y - top) / high, channel);
          const lit = colour / texel(paper, x, y, channel);
          page[at * 4 + channel] = (255 * (lit - black)) / (white - black);
        }
      }
    },

    clear() {
      const [left = 0, top = 0, width = 0, height = 0] = scissor;
      for (let y = max(0, top); y < min(target.height, top + height); y++) {
        for (let x = max(0, left); x < min(target.width, left + width); x++) {
          target.data.set([0, 0, 0, 255], (y * target.width + x) * 4);
        }
      }
    },

    getError() {
      state.flushed = true;
      return error;
    },
    readPixels: (...given: unknown[]) => (given[6] as Uint8Array).set(target.data),
  };
}

type Context = ReturnType<typeof createContext>;

/**
 * iOS runs no call while the app is inactive, and JavaScript hears of that only in its next turn. As
 * published, a blocking call then waits for the user. Patched, it and all later calls do nothing.
 */
function stopWhileInactive(context: Context): Context {
  let hasLeft = false;
  let isLost = false;
  function call(name: string, run: () => unknown): unknown {
    if (name === phone.leavesAtGlCall) {
      [phone.leavesAtGlCall, hasLeft] = [null, true];
      setTimeout(() => setAppState('background'));
    }
    if (BLOCKING.includes(name) && (hasLeft || phone.appState !== 'active')) {
      if (nativeSource.losesInactiveGlContext) isLost = true;
      else phone.freezes.push(`${name} while inactive`);
    }
    return isLost ? 0 : run();
  }
  const members = Object.entries(context).map(([name, member]: [string, unknown]) => [
    name,
    typeof member === 'function'
      ? (...given: unknown[]) => call(name, () => member(...given))
      : member,
  ]);
  return Object.fromEntries(members);
}

export const GLView = {
  async createContextAsync(): Promise<Context> {
    if (phone.graphicsFail) throw new Error('GL is currently not available.');
    phone.imagesInMemory++;
    return Platform.OS === 'ios' ? stopWhileInactive(createContext()) : createContext();
  },

  async destroyContextAsync(): Promise<boolean> {
    phone.imagesInMemory--;
    return true;
  },

  async takeSnapshotAsync(
    { state }: Context,
    options: { framebuffer?: object; flip?: boolean; compress?: number },
  ): Promise<{ localUri: string }> {
    if (Platform.OS === 'ios' && !options.framebuffer) throw new Error('No framebuffer bound.');
    const { width, height, data } = state.target();
    // Calls that no blocking call has sent on have not run yet.
    const pixels = state.flushed ? Buffer.from(data) : Buffer.alloc(data.length);
    const jpeg = await sharp(pixels, { raw: { width, height, channels: 4 } })
      .flip(!options.flip)
      .jpeg({ quality: floor((options.compress ?? 1) * 100) })
      .toBuffer();
    return { localUri: `file://${encodeURI(writeToCache('GLView', jpeg))}` };
  },
};
