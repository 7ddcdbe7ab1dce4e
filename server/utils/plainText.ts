/**
 * Text that any JSON or CSV reader can take and no terminal obeys. Half of a surrogate pair becomes
 * U+FFFD, and a control character other than a tab or a line break becomes a space.
 */
export function plainText(text: string): string {
  return text.replace(/\p{Cs}/gu, '\uFFFD').replace(/[^\P{Cc}\t\n\r]/gu, ' ');
}
