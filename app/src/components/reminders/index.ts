import type { Feature } from '../../types/Feature';
import { ReminderSynchroniser } from './components/ReminderSynchroniser';
import { RemindersScreen } from './RemindersScreen';

export { ReminderOffer } from './components/ReminderOffer';
export { RemindersRow } from './components/RemindersRow';

export const remindersFeature: Feature = {
  screens: [
    { name: 'Reminders', component: RemindersScreen, requiredTier: 'light' },
  ],
  BackgroundTask: ReminderSynchroniser,
};
