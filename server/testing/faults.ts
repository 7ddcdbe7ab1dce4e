import type { DataFolder } from '../store/dataFolder';
import { checkServer } from '../maintenance/check';

/** The faults that the `check` command would report. */
export async function findFaults(data: DataFolder, readAllPages = true): Promise<string[]> {
  const faults: string[] = [];
  await checkServer(data, readAllPages, { fact() {}, fault: (text) => faults.push(text) });
  return faults;
}
