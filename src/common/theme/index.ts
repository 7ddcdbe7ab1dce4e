import { textSize } from './textSize';

const light = {
  ground: '#F2F2F7',
  group: '#FFFFFF',
  fill: '#E4E4EB',
  separator: '#C6C6CC',
  outline: '#86868C',
  scrim: 'rgba(0, 0, 0, 0.55)',
  text: '#000000',
  secondary: '#4A4A50',
  accent: '#0057D9',
  accentTint: '#DFEAFD',
  onAccent: '#FFFFFF',
  sent: '#146C2E',
  sentTint: '#DDF3E2',
  waiting: '#7A4A00',
  waitingTint: '#FFF0CC',
  failed: '#B8141C',
  failedTint: '#FDE5E4',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#000000',
  group: '#1C1C1E',
  fill: '#2C2C30',
  separator: '#3D3D41',
  outline: '#74747A',
  scrim: 'rgba(0, 0, 0, 0.75)',
  text: '#FFFFFF',
  secondary: '#B9B9C0',
  accent: '#5AA9FF',
  accentTint: '#12294A',
  onAccent: '#001229',
  sent: '#4CD97B',
  sentTint: '#0F2E19',
  waiting: '#FFC14D',
  waitingTint: '#35270A',
  failed: '#FF7B72',
  failedTint: '#3D1513',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** What a state means to the user. Each tone has a colour for text and a tint to stand on. */
export type Tone = 'neutral' | 'sent' | 'waiting' | 'failed';
export const tones = {
  neutral: { ink: 'secondary', tint: 'fill' },
  sent: { ink: 'sent', tint: 'sentTint' },
  waiting: { ink: 'waiting', tint: 'waitingTint' },
  failed: { ink: 'failed', tint: 'failedTint' },
} as const satisfies Record<Tone, { ink: ColorName; tint: ColorName }>;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 8, group: 12, round: 999 } as const;
export const size = { target: 48, row: 56, shutter: 80, content: 640 } as const;

export const typeScale = {
  largeTitle: { fontSize: textSize(34), lineHeight: textSize(40), fontWeight: '700' },
  title: { fontSize: textSize(22), lineHeight: textSize(28), fontWeight: '700' },
  strong: { fontSize: textSize(19), lineHeight: textSize(24), fontWeight: '600' },
  body: { fontSize: textSize(19), lineHeight: textSize(24), fontWeight: '400' },
  label: { fontSize: textSize(16), lineHeight: textSize(21), fontWeight: '600' },
  secondary: { fontSize: textSize(16), lineHeight: textSize(21), fontWeight: '400' },
  caption: { fontSize: textSize(14), lineHeight: textSize(18), fontWeight: '600' },
} as const;
export type TextVariant = keyof typeof typeScale;

/** Text follows the user's size up to here. Beyond it, one word no longer fits a small phone. */
export const MAX_TEXT_SCALE = 2;
