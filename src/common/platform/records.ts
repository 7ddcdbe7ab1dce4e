import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Records } from './types';

/** SQLite on a phone, IndexedDB in a browser. */
export function createRecords(): Records {
  return createAsyncStorage('field-capture');
}
