import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { syncAlerts } from './alerts';

const TASK = 'collect-note-alerts';
/** The least that either system allows, and both take it as a hint. */
const EVERY_MIN = 15;

defineTask(TASK, async () => {
  await syncAlerts();
  return BackgroundTaskResult.Success;
});

export const setBackgroundSync = (on: boolean): Promise<void> =>
  on ? registerTaskAsync(TASK, { minimumInterval: EVERY_MIN }) : unregisterTaskAsync(TASK);
