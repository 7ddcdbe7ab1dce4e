/** Screen readers choose their voice by it, and browsers their offer to translate. */
export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
