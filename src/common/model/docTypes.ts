import * as z from 'zod/mini';

export const DOC_KINDS = ['job_photo', 'cc_receipt', 'ap_receiver', 'ap_invoice'] as const;
export const FIELD_TYPES = ['text', 'date', 'money', 'number', 'last4'] as const;

export const docKindSchema = z.enum(DOC_KINDS);
export type DocKind = z.infer<typeof docKindSchema>;

export const isKnownKind = (kind: string): boolean => DOC_KINDS.some((known) => known === kind);

export const fieldDefSchema = z.object({
  key: z.string(),
  label: z.string(),
  /** The administrator's translations of `label`, by language: `es`. */
  labels: z.optional(z.record(z.string(), z.string())),
  type: z.enum(FIELD_TYPES),
  required: z.boolean(),
  maxLength: z.optional(z.int()),
  /** The name of a pick list in the profile's `lists`. */
  list: z.optional(z.string()),
  /** The value must be an entry of `list`. */
  listOnly: z.optional(z.boolean()),
  /** The only values of a text field, which the form shows as buttons. */
  choices: z.optional(z.array(z.string())),
});
export type FieldDef = z.infer<typeof fieldDefSchema>;

/** Dates and fixed choices are picked, with no keyboard. */
export function isTyped({ type, choices }: FieldDef): boolean {
  return type !== 'date' && !choices;
}

export const docTypeDefSchema = z.object({
  kind: docKindSchema,
  serverTypeId: z.string(),
  routeQueueId: z.string(),
  fields: z.array(fieldDefSchema),
});
export type DocTypeDef = z.infer<typeof docTypeDefSchema>;

export function findDocType(
  setup: { docTypes: DocTypeDef[] } | null,
  kind: DocKind,
): DocTypeDef | undefined {
  return setup?.docTypes.find((type) => type.kind === kind);
}

export const listEntrySchema = z.object({ value: z.string(), label: z.optional(z.string()) });
export type ListEntry = z.infer<typeof listEntrySchema>;

export type FieldValues = Record<string, string>;
