import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { toLooseKey } from '../../src/common/reading/businessNames';
import { projectRoot } from './browserOptions';

interface Brand {
  locationSet: { include?: unknown[] };
  /** Other names, in lower case. */
  matchNames?: string[];
  tags: Record<string, string | undefined>;
}

export const CHAINS_PACKAGE = path.join(projectRoot, 'node_modules/name-suggestion-index');
const OUTPUT = path.join(projectRoot, 'src/common/reading/receipt/chainNames.generated.json');

/** Not banks and card issuers, whose names are on every card slip, and not makes of car. */
const TILL_CATEGORY =
  /^brands\/(?:shop\/(?!car$|money_lender)|tourism\/[hm]otel|highway\/services|amenity\/(?:bar|cafe|car_rental|car_wash|fast_food|fuel|ice_cream|parking|pharmacy|post_office|pub|restaurant)$)/;
/** The US, Canada, a part of either, or the whole world. */
const REGION = /^(?:us|ca|001|q35657)(?:$|-)/i;
const NAME_TAGS = ['brand', 'name', 'official_name', 'short_name', 'alt_name'];
const LATIN_NAME = /^[ -~À-ÿ]{2,40}$/;

function capitalize(words: string): string {
  return words.replace(/ [a-z]/g, (start) => start.toUpperCase());
}

function listNames({ tags, matchNames = [] }: Brand): string[] {
  const { name = '' } = tags;
  const lower = name.toLowerCase();
  // `Whole Foods` and `Costco Wholesale`. The other matches include former owners and rivals.
  const variants = matchNames
    .filter((it) => it.startsWith(`${lower} `) || (it.includes(' ') && lower.startsWith(`${it} `)))
    .map((it) => name.slice(0, it.length) + capitalize(it.slice(name.length)));
  return [...NAME_TAGS.flatMap((tag) => tags[tag]?.split(';') ?? []), ...variants];
}

/** Reduces the index of brands to the names of North American chains, for the receipt reader. */
export async function writeChainNames(): Promise<void> {
  const index = await readFile(path.join(CHAINS_PACKAGE, 'dist/json/nsi.min.json'), 'utf8');
  const { nsi } = JSON.parse(index) as { nsi: Record<string, { items: Brand[] }> };
  const names = Object.entries(nsi)
    .flatMap(([category, { items }]) => (TILL_CATEGORY.test(category) ? items : []))
    .filter(({ locationSet }) => locationSet.include?.some((place) => REGION.test(String(place))))
    .flatMap(listNames)
    .filter((name) => LATIN_NAME.test(name));
  const json = JSON.stringify(
    Object.fromEntries(names.sort().map((name) => [toLooseKey(name), name])),
  );
  // Tests build while others read this file.
  if (!existsSync(OUTPUT) || (await readFile(OUTPUT, 'utf8')) !== json)
    await writeFile(OUTPUT, json);
}
