import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import type { Background } from '../../interfaces/platform';

const TASK = 'send-outbox';
/** The least wait before each run. Left out, it is a day on Android and half of one on iOS. */
const INTERVAL_MINUTES = 2;

/** Call while the bundle loads: the system may start the app for this alone, with no screen. */
export function onBackgroundRun(run: () => Promise<unknown>): void {
  defineTask(TASK, async () => {
    // The link may have changed while the app was suspended, and "Wi-Fi only" depends on it.
    await NetInfo.refresh();
    await run();
    return BackgroundTaskResult.Success;
  });
}

export const background: Background = {
  async requestRuns(wanted) {
    if (wanted) return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
    // iOS never hears the end of a run whose task was removed meanwhile.
    if (Platform.OS === 'ios' && AppState.currentState === 'background') return;
    await unregisterTaskAsync(TASK);
  },
};
