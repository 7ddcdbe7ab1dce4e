import { isIP } from 'node:net';
import * as z from 'zod';
import { DOC_KINDS, FIELD_TYPES } from '../../src/common/model/docTypes';
import { MAX_FIELDS, MAX_PAGES, MAX_VALUE_LENGTH } from '../../src/common/model/limits';
import { findColumnMistake, isDateFormat, ISO_DATE_FORMAT } from './batchColumns';
import { findPatternMistake } from './fileNamePattern';

export const INDEX_FORMATS = ['json', 'xml', 'csv'] as const;
export type IndexFormat = (typeof INDEX_FORMATS)[number];
const PAPER_SIZES = ['letter', 'a4'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];
const MAX_CHOICES = 20;
const MAX_BATCH_COLUMNS = 100;

const text = z.string().trim().min(1).max(200);
const filePath = z.string().min(1);
const id = z
  .string()
  .regex(/^[a-z\d][\w.-]{0,63}$/i, 'Use up to 64 letters, digits, ".", "_" and "-"');
const fieldKey = z
  .string()
  .regex(/^[a-z]\w{0,63}$/i, 'Use a letter, then up to 63 letters, digits and "_"')
  .refine((key) => !(key in Object.prototype), 'This name is reserved; choose another');
const column = z.union([z.int().min(1), text]);

/** YAML reads a key with nothing but comments under it as null. */
const section = <Schema extends z.ZodType>(schema: Schema): z.ZodPreprocess<Schema> =>
  z.preprocess((value) => value ?? {}, schema);

const fieldSchema = z.strictObject({
  key: fieldKey,
  label: text,
  type: z.enum(FIELD_TYPES).default('text'),
  required: z.boolean().default(false),
  maxLength: z.int().min(1).max(MAX_VALUE_LENGTH).optional(),
  list: id.optional(),
  listOnly: z.boolean().optional(),
  choices: z
    .array(text)
    .min(1)
    .max(MAX_CHOICES, `Use a pick list for more than ${MAX_CHOICES} choices`)
    .optional(),
  labels: z
    .record(z.string().regex(/^[a-z]{2}$/, 'Use a language code such as "es"'), text)
    .optional(),
});

const listSchema = z
  .strictObject({
    file: filePath,
    value: column.optional(),
    label: column.optional(),
    encoding: text.optional(),
  })
  .refine(({ value, label }) => typeof value !== 'number' || typeof label !== 'string', {
    path: ['label'],
    message: 'Give a column number here too, as for "value"',
  });
export type ListSource = z.infer<typeof listSchema>;

const batchesSchema = z.strictObject({
  dateFormat: z
    .string()
    .toUpperCase()
    .refine(isDateFormat, 'Give the year, month and day, as in MM/DD/YYYY')
    .default(ISO_DATE_FORMAT),
  columns: z
    .array(
      z.strictObject({
        heading: text,
        value: z.string('Put the value in quotes, as in "{amount}"').max(200),
      }),
    )
    .min(1)
    .max(MAX_BATCH_COLUMNS)
    .optional(),
});

const shape = z.strictObject({
  serverName: text,
  seats: z.int().min(0),
  sessionDays: z.number().positive().max(3650).default(30),
  unclaimedPageDays: z.number().positive().max(365).default(7),
  unclaimedPagesPerUser: z.int().min(MAX_PAGES).default(500),
  keepPagesDays: z.number().min(1).optional(),
  paperSize: z.string().toLowerCase().pipe(z.enum(PAPER_SIZES)).default('letter'),
  host: text.default('127.0.0.1'),
  port: z.int().min(0).max(65535).default(8443),
  trustedProxies: z.array(z.string().refine(isIP, 'Give an IP address')).default([]),
  tls: z.strictObject({ certificate: filePath, key: filePath }).optional(),
  queues: z.record(
    id,
    section(
      z.strictObject({
        folder: filePath.optional(),
        index: z.enum([...INDEX_FORMATS, 'none']).default('json'),
        fileName: z.string('Put the name in quotes, as in "{date} {id}"').trim().min(1).optional(),
      }),
    ),
  ),
  batches: section(batchesSchema),
  lists: section(z.record(id, listSchema)),
  documentTypes: z.partialRecord(
    z.enum(DOC_KINDS),
    z.strictObject({ id, queue: id, fields: z.array(fieldSchema).max(MAX_FIELDS) }),
    {
      error: ({ code }) =>
        code === 'invalid_type' ? undefined : `The kinds are ${DOC_KINDS.join(', ')}`,
    },
  ),
});
export type Config = z.infer<typeof shape>;

function findPickingMistake(
  { type, list, listOnly, choices, maxLength = Infinity }: z.infer<typeof fieldSchema>,
  config: Config,
): { setting: string; message: string } | undefined {
  if (list !== undefined && !Object.hasOwn(config.lists, list)) {
    return { setting: 'list', message: `There is no "${list}" under lists` };
  }
  if (list && type !== 'text')
    return { setting: 'list', message: 'Only a text field can have a pick list' };
  if (listOnly && !list) return { setting: 'listOnly', message: 'Name the field\'s "list" too' };
  if (!choices) return undefined;
  if (list || type !== 'text') {
    return { setting: 'choices', message: 'Only a text field without a list can have choices' };
  }
  const unusable = choices.find(
    (choice, at) => choice.length > maxLength || choices.indexOf(choice) < at,
  );
  if (unusable === undefined) return undefined;
  return {
    setting: 'choices',
    message: `"${unusable}" is given twice, or is longer than maxLength`,
  };
}

function checkReferences(config: Config, context: z.RefinementCtx): void {
  const typeIds = new Set<string>();
  for (const [kind, type] of Object.entries(config.documentTypes)) {
    const fault = (path: PropertyKey[], message: string): void =>
      context.addIssue({ code: 'custom', path: ['documentTypes', kind, ...path], message });
    if (typeIds.has(type.id)) fault(['id'], `Another type has the id "${type.id}"`);
    typeIds.add(type.id);
    if (!Object.hasOwn(config.queues, type.queue)) {
      fault(['queue'], `There is no "${type.queue}" under queues`);
    }
    type.fields.forEach((field, at) => {
      if (type.fields.findIndex(({ key }) => key === field.key) < at) {
        fault(['fields', at, 'key'], `Another field has the key "${field.key}"`);
      }
      const mistake = findPickingMistake(field, config);
      if (mistake) fault(['fields', at, mistake.setting], mistake.message);
    });
  }
}

function checkPlaceholders(config: Config, context: z.RefinementCtx): void {
  const keys = Object.values(config.documentTypes).flatMap(({ fields }) =>
    fields.map(({ key }) => key),
  );
  for (const [queue, { fileName }] of Object.entries(config.queues)) {
    const message = fileName && findPatternMistake(fileName, keys);
    if (message) context.addIssue({ code: 'custom', path: ['queues', queue, 'fileName'], message });
  }
  config.batches.columns?.forEach(({ value }, at) => {
    const message = findColumnMistake(value, keys);
    const path = ['batches', 'columns', at, 'value'];
    if (message) context.addIssue({ code: 'custom', path, message });
  });
}

export const configSchema = shape.superRefine(checkReferences).superRefine(checkPlaceholders);
