import { readFile } from 'node:fs/promises';
import {
  isMap,
  isNode,
  isScalar,
  isSeq,
  LineCounter,
  parseDocument,
  visit,
  type Document,
} from 'yaml';
import type * as z from 'zod';
import { AdminError, getErrorMessage } from '../errors';
import { configSchema, type Config } from './schema';
import { decodeText } from './text';

export interface ConfigFile {
  config: Config;
  /** Words a mistake with the file, the line and the key at which it was made. */
  mistake(path: PropertyKey[], message: string): string;
}

const NAMING_KEYS = ['id', 'queue', 'list', 'serverName'];

/** The place of a key, or of the nearest key above it that is there. */
function findOffset(document: Document, path: PropertyKey[]): number {
  let node: unknown = document.contents;
  let offset = 0;
  for (const step of path) {
    const pair = isMap(node)
      ? node.items.find(({ key }) => isScalar(key) && String(key.value) === step)
      : undefined;
    const marker = isSeq(node) ? node.items[Number(step)] : pair?.key;
    if (!isNode(marker)) break;
    offset = marker.range?.[0] ?? offset;
    node = pair ? pair.value : marker;
  }
  return offset;
}

/** Importers often number their types, queues and choices, and YAML would read `012` as twelve. */
function keepNamesAsTyped(document: Document): void {
  visit(document, {
    Pair(_, { key, value }) {
      const isName = isScalar(key) && NAMING_KEYS.includes(String(key.value));
      if (isName && isScalar(value) && typeof value.value === 'number') value.value = value.source;
      if (!isScalar(key) || key.value !== 'choices' || !isSeq(value)) return;
      for (const choice of value.items)
        if (isScalar(choice)) choice.value = choice.source ?? choice.value;
    },
  });
}

/** YAML reads `*Tax` as a reference, and reports a broken one without its place. */
function findDanglingAlias(document: Document): { pos: number[]; message: string } | undefined {
  let found;
  visit(document, {
    Alias(_, alias) {
      if (alias.resolve(document)) return undefined;
      found = { pos: alias.range, message: 'Put quotes around text that starts with *' };
      return visit.BREAK;
    },
  });
  return found;
}

function listMistakes(issue: z.core.$ZodIssue): [PropertyKey[], string][] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => [[...issue.path, key], issue.message]);
  }
  if (issue.code === 'invalid_key') return issue.issues.map(({ message }) => [issue.path, message]);
  return [[issue.path, issue.message]];
}

function wordIssue({ code, input }: z.core.$ZodRawIssue): string | undefined {
  if (code === 'unrecognized_keys') return 'There is no such setting here';
  return code === 'invalid_type' && input === undefined ? 'This setting is missing' : undefined;
}

export function parseConfig(text: string, file: string): ConfigFile {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false, stringKeys: true });
  const place = (offset: number): string => `${file}, line ${lineCounter.linePos(offset).line}`;
  const mistake: ConfigFile['mistake'] = (path, message) =>
    [place(findOffset(document, path)), path.join('.'), message].filter(Boolean).join(': ');

  const syntaxError = document.errors[0] ?? findDanglingAlias(document);
  if (syntaxError) {
    const [offset = 0] = syntaxError.pos;
    const line = text.split('\n')[lineCounter.linePos(offset).line - 1]?.trim();
    throw new AdminError(`${place(offset)}: ${syntaxError.message}, at "${line}"`);
  }
  if (document.toJS() === null) {
    throw new AdminError(
      `${file} has no settings in it. Put back a copy, or delete it and run "init" for the defaults.`,
    );
  }
  keepNamesAsTyped(document);
  const parsed = configSchema.safeParse(document.toJS(), { error: wordIssue });
  if (parsed.success) return { config: parsed.data, mistake };
  const mistakes = parsed.error.issues.flatMap(listMistakes).map((fault) => mistake(...fault));
  throw new AdminError(mistakes.join('\n'));
}

export async function readConfig(file: string): Promise<ConfigFile> {
  const bytes = await readFile(file).catch((error: unknown) => {
    throw new AdminError(`Cannot read the configuration: ${getErrorMessage(error)}`);
  });
  return parseConfig(decodeText(bytes), file);
}
