/** The address that served the app, ending in a slash. It may be a sub-path of its origin. */
export function appFolder(): URL {
  return new URL('.', location.href);
}

/** Storage, locks and channels belong to the whole origin, which other installations may share. */
export function scopedName(name: string): string {
  return `field-capture ${name} ${appFolder().pathname}`;
}
