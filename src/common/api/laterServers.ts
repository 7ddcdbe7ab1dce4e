import * as z from 'zod/mini';
import { FIELD_TYPES, isKnownKind } from '../model/docTypes';
import { requestSchema } from '../model/request';

const openSetupSchema = z.looseObject({
  enabledKinds: z.array(z.string()),
  docTypes: z.array(z.looseObject({ kind: z.string() })),
});
const openUpdatesSchema = z.looseObject({ requests: z.array(z.unknown()) });
const openFieldsSchema = z.array(z.looseObject({ type: z.string() }));

function withKnownTypes(fields: unknown): unknown {
  return openFieldsSchema.safeParse(fields).data?.map((field) => ({
    ...field,
    type: FIELD_TYPES.find((known) => known === field.type) ?? 'text',
  }));
}

/** A later server's profile, without the kinds that this app lacks and with new field types as text. */
export function withKnownSetup(body: unknown): unknown {
  const setup = openSetupSchema.safeParse(body).data;
  return (
    setup && {
      ...setup,
      enabledKinds: setup.enabledKinds.filter(isKnownKind),
      docTypes: setup.docTypes
        .filter(({ kind }) => isKnownKind(kind))
        .map((type) => ({ ...type, fields: withKnownTypes(type.fields) })),
    }
  );
}

/** A later server may ask for something that this app lacks, which must not hide the other requests. */
export function withKnownRequests(body: unknown): unknown {
  const updates = openUpdatesSchema.safeParse(body).data;
  const isKnown = (request: unknown): boolean => requestSchema.safeParse(request).success;
  return updates && { ...updates, requests: updates.requests.filter(isKnown) };
}
