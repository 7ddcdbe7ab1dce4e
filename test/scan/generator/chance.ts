// Looked up once, since a global is slow to reach from a loop over pixels.
const { imul } = Math;

export type Colour = readonly [number, number, number];

/** Seeded choices. The same seed gives the same ones on every machine. */
export interface Chance {
  between(least: number, most: number): number;
  whole(least: number, most: number): number;
  happens(share: number): boolean;
  pick<T>(choices: readonly T[]): T;
  /** Any hue, with its strongest channel in this range and at most this saturation. */
  colour(least: number, most: number, saturation?: number): Colour;
}

export function createChance(seed: number): Chance {
  let state = seed;
  // Neighbouring seeds must give unrelated papers, so the counter is hashed.
  function between(least: number, most: number): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = imul(bits ^ (bits >>> 15), 0x735a2d97);
    return least + (((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32) * (most - least);
  }
  const whole = (least: number, most: number): number => Math.floor(between(least, most + 1));
  return {
    between,
    whole,
    happens: (share) => between(0, 1) < share,
    pick: (choices) => choices[whole(0, choices.length - 1)]!,
    colour(least, most, saturation = 0.95) {
      const [hue, value, depth] = [between(0, 6), between(least, most), between(0, saturation)];
      const channel = (start: number): number => {
        const place = (start + hue) % 6;
        return Math.round(value * (1 - depth * Math.max(0, Math.min(place, 4 - place, 1))));
      };
      return [channel(5), channel(3), channel(1)];
    },
  };
}
