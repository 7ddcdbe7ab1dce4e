import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Records } from '../../interfaces/platform';

/** A named store is SQLite with transactions; the library's default export is its older store. */
export function createRecords(): Records {
  return createAsyncStorage('field-capture');
}
