import type { Submission } from '../../src/common/api/protocol';
import type { DocTypeDef, FieldDef, FieldValues } from '../../src/common/model/docTypes';
import type { FieldError } from '../../src/common/model/fieldError';
import { validate } from '../../src/common/model/validation';
import { wordFieldError } from '../../src/common/strings/wordFieldError';
import { fieldErrors as english } from '../../src/common/strings/fields';
import type { User } from '../accounts/user';
import { Refusal } from '../errors';
import { plainText } from '../utils/plainText';

export function invalidFields(fieldErrors: Record<string, FieldError>): Refusal {
  const fields = Object.fromEntries(
    Object.entries(fieldErrors).map(([key, error]) => [key, wordFieldError(english, error)]),
  );
  return new Refusal('invalid_fields', 'Some values are not valid.', { fields, fieldErrors });
}

/** The form that the user filled in, which is never made stricter by a later change. */
function fieldsToCheck(captured: DocTypeDef, current: DocTypeDef): FieldDef[] {
  const findField = (type: DocTypeDef, key: string): FieldDef | undefined =>
    type.fields.find((field) => field.key === key);
  return [
    ...captured.fields.map((field) => ({
      ...field,
      required: field.required && (findField(current, field.key)?.required ?? false),
    })),
    ...current.fields
      .filter(({ key }) => !findField(captured, key))
      .map((field) => ({ ...field, required: false })),
  ];
}

/**
 * Applies the rules for kind, queue and fields. The capture may have been made under an older
 * setup. Returns today's type for it, and its values in their stored form.
 */
export function admit(
  user: User,
  submission: Submission,
  setups: { captured: DocTypeDef[]; current: DocTypeDef[] },
): { type: DocTypeDef; values: FieldValues } {
  const captured = [...setups.captured, ...setups.current].find(
    ({ serverTypeId }) => serverTypeId === submission.serverTypeId,
  );
  if (!captured) throw invalidFields({ serverTypeId: { code: 'unknownType' } });
  const type = setups.current.find(({ kind }) => kind === captured.kind);
  if (!type || !user.kinds.includes(type.kind)) {
    throw new Refusal('kind_disabled', 'This kind of document is not enabled for this user.');
  }
  if (![captured.routeQueueId, type.routeQueueId].includes(submission.routeQueueId)) {
    throw invalidFields({ routeQueueId: { code: 'wrongQueue' } });
  }

  const fields = fieldsToCheck(captured, type);
  const typed = Object.entries(submission.fieldValues).map(([key, value]) => [
    key,
    plainText(value),
  ]);
  const { values, errors } = validate(fields, Object.fromEntries(typed));
  for (const [key, value] of Object.entries(submission.fieldValues)) {
    if (value && !fields.some((field) => field.key === key)) errors[key] = { code: 'unknownField' };
  }
  if (Object.keys(errors).length > 0) throw invalidFields(errors);
  return { type, values };
}
