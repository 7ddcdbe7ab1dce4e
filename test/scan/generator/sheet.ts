import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { mapCorners, WHOLE, type Corners, type Point } from '../../../src/common/scan/geometry';
import type { Colour } from './chance';

export const FACES = ['Sans', 'SansCondensed', 'Serif', 'SansMono'] as const;
export type Face = `${(typeof FACES)[number]}${'' | '-Bold'}`;

export interface Word {
  text: string;
  /** Round its ink, in pixels of the photo. */
  corners: Corners;
  /** The part of the design that it belongs to, such as "header" or "card". */
  part: string;
}

export interface Style {
  face: Face;
  /** The type's size. */
  size: number;
  ink: Colour;
  part: string;
  /** Which place of the text `x` gives: 0 for its start, 0.5 for its middle, 1 for its end. */
  anchor?: number;
}

/** Draws in the paper's own units, and records where each word comes to lie in the photo. */
export interface Sheet {
  fill(left: number, top: number, width: number, height: number, colour: Colour): void;
  /** `y` is the baseline. */
  print(text: string, x: number, y: number, style: Style): void;
  /** A sheet on this one, with its origin here and turned clockwise. */
  turnAt(origin: Point, degrees: number): Sheet;
}

export interface Drawing {
  /** SVG elements. */
  shapes: string[];
  words: Word[];
}

const fonts = new Map<Face, Font>();

/** Letters are drawn as outlines, so that no font has to be installed. */
function loadFont(face: Face): Font {
  if (!fonts.has(face)) {
    fonts.set(
      face,
      create(readFileSync(require.resolve(`dejavu-fonts-ttf/ttf/DejaVu${face}.ttf`))) as Font,
    );
  }
  return fonts.get(face)!;
}

const SVG_COMMANDS = {
  moveTo: 'M',
  lineTo: 'L',
  quadraticCurveTo: 'Q',
  bezierCurveTo: 'C',
  closePath: 'Z',
};

export function turnPoint([x, y]: Point, degrees: number): Point {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return [x * cos - y * sin, x * sin + y * cos];
}

export function createSheet(drawing: Drawing, toPhoto: (place: Point) => Point): Sheet {
  const placeBox = (left: number, top: number, width: number, height: number): Corners =>
    mapCorners(WHOLE, ([u, v]) => toPhoto([left + u * width, top + v * height]));
  return {
    fill(left, top, width, height, colour) {
      const points = placeBox(left, top, width, height).join(' ');
      drawing.shapes.push(`<polygon points="${points}" fill="rgb(${colour})"/>`);
    },

    print(text, x, y, { face, size, ink, part, anchor = 0 }) {
      const font = loadFont(face);
      const scale = size / font.unitsPerEm;
      const measure = (letters: string): number =>
        font.glyphsForString(letters).reduce((sum, glyph) => sum + glyph.advanceWidth * scale, 0);
      let pen = x - anchor * measure(text);
      let path = '';
      for (const word of text.split(' ')) {
        const [xs, ys]: [number[], number[]] = [[], []];
        for (const glyph of font.glyphsForString(word)) {
          for (const { command, args } of glyph.path.commands) {
            path += SVG_COMMANDS[command];
            for (let at = 0; at < args.length; at += 2) {
              const place: Point = [pen + args[at]! * scale, y - args[at + 1]! * scale];
              xs.push(place[0]);
              ys.push(place[1]);
              path += `${toPhoto(place).map((value) => Math.round(value * 10) / 10)} `;
            }
          }
          pen += glyph.advanceWidth * scale;
        }
        pen += measure(' ');
        if (!word) continue;
        const [left, top] = [Math.min(...xs), Math.min(...ys)];
        const corners = placeBox(left, top, Math.max(...xs) - left, Math.max(...ys) - top);
        drawing.words.push({ text: word, corners, part });
      }
      drawing.shapes.push(`<path d="${path}" fill="rgb(${ink})"/>`);
    },

    turnAt: (origin, degrees) =>
      createSheet(drawing, (place) => {
        const [x, y] = turnPoint(place, degrees);
        return toPhoto([origin[0] + x, origin[1] + y]);
      }),
  };
}
