import { flatMapWithPauses, forEachWithPauses, type Pausable } from '../../utils/pausable';
import { findBusinessName, isAddress, isGreeting, nameInRow, toLooseKey } from '../businessNames';
import { findWebsites } from '../marks';
import type { Row } from '../rows';
import { findNamedChains } from './chains';
import type { Clues, Option } from './chances';
import { countHeadingRows, describeWording, findHeader, findHeaderNames } from './merchantHeader';
import { type PrintedName, respell } from './merchantSpelling';

const MOST_MENTIONS = 10;
const POLICY_OF =
  /^(?!management|(?:the )?(?:store|company|seller))(.{4,30}?) ?(?:reserves ?the|is not responsible)/i;

/** A logo is often unreadable, but the small print thanks the buyer or gives a web address. */
function* findSmallPrintNames(rows: readonly Row[], sites: string[]): Pausable<PrintedName[]> {
  const named = yield* flatMapWithPauses(rows, (row, at) => {
    const owner = POLICY_OF.exec(row.text)?.[1];
    const name = isGreeting(row.text)
      ? (nameInRow(row) ?? nameInRow(rows[at + 1]))
      : owner && findBusinessName(owner);
    return name ? { name, rows: [row], clues: { inSmallPrint: true } } : [];
  });
  const spelled = sites.map((site) => {
    // `acmetool.com` may be printed elsewhere as `Acme Tool`.
    const letters = Array.from(site).join("[ '&-]{0,3}");
    const source = `(?:^|[^a-z.@])((?:the )?${letters})(?![a-z]| ?\\. ?(?:net|c[ao]))`;
    const pattern = new RegExp(source, 'i');
    const name = rows.map(({ text }) => pattern.exec(text)?.[1]).find(Boolean);
    return { name: name ?? site, rows: [], clues: { bareSite: !name } };
  });
  return [...named.slice(0, MOST_MENTIONS), ...spelled];
}

/** The chains that are named on rows with no price, which would make them a product's brand. */
function* findChainMentions(rows: readonly Row[], header: number): Pausable<PrintedName[]> {
  const mentions = new Map<string, Clues>();
  yield* forEachWithPauses(rows, ({ text, words, pieces }, at) => {
    for (const name of /\d[.,]\d\d\b/.test(text) ? [] : findNamedChains(words)) {
      const chainLength = Math.log(Math.min(toLooseKey(name).length, 12) / 6);
      const clues: Clues = mentions.get(name) ?? { chainMention: true, chainLength };
      const isHeading = at < header && !isAddress(text) && !/: ?\w/.test(text);
      clues.chainInHeader ||= isHeading;
      // The engine's doubt is likelier to be of what stands beside the chain's name.
      if (isHeading && toLooseKey(name).length > 4)
        clues.doubtBesideChain ||= 1 - (pieces[0]?.line.leastConfidence ?? 1);
      const run = `${rows[at - 1]?.text} ${text}`;
      clues.chainGreeted ||=
        isGreeting(run) && toLooseKey(findBusinessName(run) ?? '') === toLooseKey(name);
      clues.chainSite ||= /\. ?com/i.test(text);
      mentions.set(name, clues);
    }
  });
  return Array.from(mentions, ([name, clues]) => ({ name, rows: [], clues }));
}

/** Every name that may be the merchant's, with what the receipt says for it. */
export function* listMerchants(
  rows: readonly Row[],
): Pausable<(Option & { name: string; printed: string })[]> {
  const sites = yield* findWebsites(rows);
  const keys = yield* flatMapWithPauses(rows, ({ text }) => toLooseKey(text));
  const top = findHeader(rows);
  const header = findHeaderNames(top);
  const found = [
    ...header,
    ...(yield* findSmallPrintNames(rows, sites)),
    ...(yield* findChainMentions(rows, countHeadingRows(top))).slice(0, MOST_MENTIONS),
  ];
  const headerKeys = header.map(({ name }) => toLooseKey(name));
  const countPrintings = (key: string): number =>
    key.length > 3 ? keys.filter((row) => row.includes(key)).length : 1;
  return yield* flatMapWithPauses(found, (printed) => {
    const isRepeated = countPrintings(toLooseKey(printed.name)) > 1;
    const { name, clues: spelling } = respell(printed, sites, rows, isRepeated);
    const key = toLooseKey(name);
    const isLikeSite = (site: string): boolean =>
      key.startsWith(site) || (key.length > 3 && site.startsWith(key));
    const echoes = {
      repeated: countPrintings(key) > 1,
      likeSite: !printed.clues.bareSite && sites.map(toLooseKey).some(isLikeSite),
      // A logo or a chain's name may be only a piece of the whole.
      piece: headerKeys.some((whole) => whole !== key && whole.includes(key)),
    };
    const clues = { ...describeWording(name), ...printed.clues, ...spelling, ...echoes };
    return { key, name, printed: printed.name, clues };
  });
}
