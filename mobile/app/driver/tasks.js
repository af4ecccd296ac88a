import { defineTask } from 'expo-task-manager';

import { TRACKING_TASK } from '../../services/device/tracking';
import { checkForNotifications } from '../../stores/notifications';
import { reportLocation } from '../../stores/shift';

// Behind the maps app nothing else runs, so this also looks for news.
defineTask(TRACKING_TASK, async ({ data }) => {
  const latest = data?.locations?.at(-1);

  if (latest && (await reportLocation(latest))) {
    await checkForNotifications().catch(() => {});
  }
});
