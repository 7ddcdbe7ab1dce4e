import { sum } from '../../utils/statistics';

export interface LineReading {
  text: string;
  /** For each character, its place along the line from 0 to 1. */
  centres: number[];
  /** 0 to 1, on average and for the most doubtful character. */
  confidence: number;
  leastConfidence: number;
}

interface Character {
  text: string;
  chance: number;
  /** The recognizer's steps along the line at which it starts and ends. */
  first: number;
  last: number;
  /** The best chance of a space since the character before. */
  spaceChance: number;
}

const BLANK = 0;
const FAR_EASTERN = /[\u2e80-\ufe4f]/;

/** A character's chance is often spread over two steps, and then loses to the blank in both. */
const BLANK_WEIGHT = 0.5;

const SURE_SPACE = 0.3;
/** The model was trained mostly on text without spaces, so a faint one in a wide gap is real. */
const FAINT_SPACE = 0.02;
/** Times the usual distance between the line's characters. */
const WIDE_GAP = 1.2;

/** What a character may be instead, if both its neighbours are of the other kind. */
const LOOK_ALIKES = [
  { read: /0/, meant: 'O', between: /^[A-Z]{2}$/ },
  { read: /0/, meant: 'o', between: /^[A-Za-z][a-z]$/ },
  { read: /[Oo]/, meant: '0', between: /^\d\d$/ },
];
/** Codes do mix letters and digits, so the model must give the other character this chance. */
const LOOK_ALIKE_CHANCE = 0.02;

const findMiddle = ({ first, last }: Character): number => (first + last + 1) / 2;

function addSpaces(characters: Character[]): { text: string; step: number }[] {
  const gaps = characters.map((it, at) => findMiddle(it) - findMiddle(characters[at - 1] ?? it));
  const inWords = gaps.filter((gap, at) => gap > 0 && characters[at]!.spaceChance < FAINT_SPACE);
  const wideGap = inWords.length > 0 ? (WIDE_GAP * sum(inWords)) / inWords.length : Infinity;
  return characters.flatMap((character, at) => {
    const [gap, step] = [gaps[at]!, findMiddle(character)];
    const hasSpace = at > 0 && character.spaceChance > (gap > wideGap ? FAINT_SPACE : SURE_SPACE);
    const placed = { text: character.text, step };
    return hasSpace ? [{ text: ' ', step: step - gap / 2 }, placed] : [placed];
  });
}

/**
 * Turns the recognizer's chances, of each character at each step along a line, into text.
 * `characters` is its alphabet, one a line, without the blank that leads and the space that ends it.
 */
export function createLineDecoder(characters: string): (chances: Float32Array) => LineReading {
  const alphabet = ['', ...characters.split('\n'), ' '];
  const space = alphabet.length - 1;
  const allowed = alphabet.flatMap((text, index) => (!text || FAR_EASTERN.test(text) ? [] : index));

  /** Greedy CTC decoding: the likeliest character at each step, less blanks and repeats. */
  function pickCharacters(steps: Float32Array[]): Character[] {
    const picked: Character[] = [];
    let [previous, spaceChance] = [BLANK, 0];
    steps.forEach((chances, step) => {
      const best = allowed.reduce((top, index) => (chances[index]! > chances[top]! ? index : top));
      const pick = chances[best]! > BLANK_WEIGHT * chances[BLANK]! ? best : BLANK;
      if (pick === BLANK || pick === space) spaceChance = Math.max(spaceChance, chances[space]!);
      else if (pick === previous) picked.at(-1)!.last = step;
      else {
        const [text, chance] = [alphabet[pick]!, chances[pick]!];
        picked.push({ text, chance, first: step, last: step, spaceChance });
        spaceChance = 0;
      }
      previous = pick;
    });
    return picked;
  }

  function mendLookAlikes(placed: ReturnType<typeof addSpaces>, steps: Float32Array[]): string[] {
    return placed.map(({ text, step }, at) => {
      const neighbours = `${placed[at - 1]?.text}${placed[at + 1]?.text}`;
      const alike = LOOK_ALIKES.find((it) => it.read.test(text) && it.between.test(neighbours));
      const chance = alike ? steps[Math.floor(step)]![alphabet.indexOf(alike.meant)]! : 0;
      return alike && chance >= LOOK_ALIKE_CHANCE ? alike.meant : text;
    });
  }

  return (chances) => {
    const steps = Array.from({ length: chances.length / alphabet.length }, (_, step) =>
      chances.subarray(step * alphabet.length, (step + 1) * alphabet.length),
    );
    const picked = pickCharacters(steps);
    const placed = addSpaces(picked);
    const sure = picked.map(({ chance }) => chance);
    return {
      text: mendLookAlikes(placed, steps).join(''),
      centres: placed.map(({ step }) => step / steps.length),
      confidence: sure.length && sum(sure) / sure.length,
      leastConfidence: Math.min(1, ...sure),
    };
  };
}
