import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Records } from './types';

/** A named store is SQLite with transactions; the library's default export is its older store. */
export function createRecords(): Records {
  return createAsyncStorage('field-capture');
}
