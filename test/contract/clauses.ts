import { deviceClauses } from './deviceClauses';
import { httpClauses } from './httpClauses';
import { pictureClauses } from './pictureClauses';
import { pixelClauses } from './pixelClauses';
import { storageClauses } from './storageClauses';

/** Run against the phone's twins by contract.phone.test.ts, and the browser's by e2e/contract.spec.ts. */
export const clauses = [
  ...storageClauses,
  ...pictureClauses,
  ...pixelClauses,
  ...httpClauses,
  ...deviceClauses,
];
