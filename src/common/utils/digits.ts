/** The zero of each script that keyboards type digits in. Its other nine digits follow it. */
const ZEROS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
  0x0de6, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1946, 0x19d0, 0x1b50, 0x1c50,
  0xa8d0, 0xa9d0, 0xabf0, 0xff10,
];

/** Arabic and East Asian keyboards have their own decimal and thousands marks. */
const NUMBER_MARKS: Record<string, string> = {
  '٫': '.',
  '٬': "'",
  '،': ',',
  '．': '.',
  '。': '.',
  '，': ',',
  '、': ',',
  '－': '-',
  '−': '-',
  '＄': '$',
  '￥': '¥',
};

/** Soft hyphens, joiners and marks of writing direction, which come along when text is pasted. */
export const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Writes any script's digits as 0 to 9. Every character keeps its position. */
export function withAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((first) => code >= first && code <= first + 9);
    return zero === undefined ? character : String(code - zero);
  });
}

/** A typed number or amount, with the digits and marks of an English keyboard. */
export function asAsciiNumber(typed: string): string {
  return withAsciiDigits(typed)
    .replace(INVISIBLE, '')
    .replace(/[^ -~]/g, (mark) => NUMBER_MARKS[mark] ?? mark)
    .trim();
}
