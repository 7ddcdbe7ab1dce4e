/** Details are ids and counts: never a password, a token or a field's value. */
export type Log = (
  level: 'info' | 'warn' | 'error',
  message: string,
  details?: Record<string, string | number>,
) => void;

/** Replaces what would start a new line or drive a terminal. */
export function oneLine(text: string): string {
  return text.replace(/[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu, ' ');
}

export const consoleLog: Log = (level, message, details) => {
  const text = details ? `${message} ${JSON.stringify(details)}` : message;
  const stream = level === 'info' ? process.stdout : process.stderr;
  stream.write(`${new Date().toISOString()} ${level.toUpperCase()} ${oneLine(text)}\n`);
};
