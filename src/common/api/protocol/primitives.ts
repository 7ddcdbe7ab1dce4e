import * as z from 'zod/mini';

export const name = z.string().check(z.minLength(1), z.maxLength(200));
export const instant = z.iso.datetime({ offset: true });
