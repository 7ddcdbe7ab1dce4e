import { Platform } from 'react-native';
import { phone } from '../phone';

// Stands in for expo-background-task and expo-task-manager, and for the system that runs a task.

const DEFAULT_MINUTES = Platform.OS === 'ios' ? 12 * 60 : 24 * 60;
const defined = new Map<string, () => Promise<unknown>>();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export function defineTask(name: string, run: () => Promise<unknown>): void {
  defined.set(name, run);
}

/** A second registration changes nothing, whatever its options. */
export async function registerTaskAsync(name: string, { minimumInterval = DEFAULT_MINUTES } = {}) {
  if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
  phone.backgroundTask ??= { name, minimumInterval };
}

export async function unregisterTaskAsync(): Promise<void> {
  phone.backgroundTask = null;
}

/** What the system does when it chooses to. iOS waits in vain for a task removed during its run. */
export async function runBackgroundTask(): Promise<void> {
  const task = phone.backgroundTask;
  if (!task) throw new Error('The app has not asked to be run');
  await defined.get(task.name)?.();
  if (Platform.OS === 'ios' && phone.backgroundTask !== task) throw new Error('The task expired');
}
