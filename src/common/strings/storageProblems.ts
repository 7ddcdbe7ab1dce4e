export const storageProblems = {
  writeFailed:
    'Could not save: storage may be full. What you saved before is safe. Free some space, then try again.',
  readFailed: 'Could not read this device’s storage. Close the app and open it again.',
} as const;
