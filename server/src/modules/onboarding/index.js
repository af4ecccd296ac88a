import { listeners } from './listeners.js';
import { sendDueReminders } from './reminders.js';
import { checklistRoutes } from './routes/checklist.js';
import { officeRoutes } from './routes/office.js';

export { checklistsOf } from './progress.js';
export { countAtRisk } from './queue.js';

export const onboardingModule = {
  name: 'onboarding',
  routes: [...checklistRoutes, ...officeRoutes],
  listeners,
  sweeps: [sendDueReminders],
};
