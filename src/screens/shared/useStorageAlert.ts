import { useCallback } from 'react';
import { StorageError } from '../../common/storage/format';
import { strings } from '../../common/strings';
import { useServices } from './services';

/** Resolves with what the work gave, or with undefined once a storage failure has been shown. */
export type StorageAlert = <Result>(work: Promise<Result>) => Promise<Result | undefined>;

/** A storage failure goes to `show`, or to the snackbar. */
export function useStorageAlert(show?: (message: string) => void): StorageAlert {
  const { snackbar } = useServices().platform;
  return useCallback(
    (work) =>
      work.catch((error: unknown) => {
        if (!(error instanceof StorageError)) throw error;
        (show ?? snackbar.show)(strings().storageProblems[error.code]);
        return undefined;
      }),
    [show, snackbar],
  );
}
