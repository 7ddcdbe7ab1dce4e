/** Direction marks and line separators are text that a terminal would obey, so they are escaped. */
function toJson(item: object): string {
  return JSON.stringify(item, null, 2)
    .replace(
      /[\p{Zl}\p{Zp}\p{Bidi_Control}]/gu,
      (mark) => `\\u${mark.charCodeAt(0).toString(16).padStart(4, '0')}`,
    )
    .replace(/^/gm, '  ');
}

/** The lines of one array, a group at a time. No group may be empty. */
export function* formatJsonArray<Item>(
  groups: Iterable<Item[]>,
  describe: (item: Item) => object,
): Iterable<string> {
  yield '[';
  let held: string | undefined;
  for (const items of groups) {
    if (held) yield `${held},`;
    held = items.map(describe).map(toJson).join(',\n');
  }
  yield held ? `${held}\n]` : ']';
}
