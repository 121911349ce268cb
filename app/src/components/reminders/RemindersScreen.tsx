import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAuth } from '../../providers/AuthProvider';
import {
  AppText,
  Banner,
  Button,
  ListGroup,
  ListRow,
  Screen,
  Section,
} from '../common';
import { ScheduledReminders } from './components/ScheduledReminders';
import { useReminderPreferences } from './hooks/useReminderPreferences';
import { LEAD_MINUTES } from './utils/planReminders';

const SWITCHES = [
  ['exitDeadline', Timer],
  ['feeIncrease', TrendingUp],
  ['freeCancellation', CalendarClock],
] as const;

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAuth();
  const { state, isGranted, requestAccess } = usePermission('notifications');
  const { preferences, setPreferences } = useReminderPreferences();
  const switches = SWITCHES.filter(
    ([kind]) => kind !== 'freeCancellation' || user?.tier === 'full'
  );

  return (
    <Screen
      title={t('reminders.title')}
      footer={
        state &&
        !isGranted && (
          <Button
            label={t(
              state === 'denied' ? 'common.openSettings' : 'reminders.allow'
            )}
            onPress={requestAccess}
          />
        )
      }
    >
      {state === 'denied' && (
        <Banner
          tone="warning"
          icon={BellOff}
          title={t('reminders.blocked')}
          message={t('reminders.blockedMessage')}
        />
      )}
      {state === 'undetermined' && (
        <Banner message={t('reminders.undetermined')} />
      )}
      <Section title={t('reminders.section')}>
        <ListGroup>
          {preferences &&
            switches.map(([kind, icon]) => (
              <ListRow
                key={kind}
                icon={icon}
                title={t(`reminders.${kind}.label`)}
                subtitle={t(`reminders.${kind}.description`, {
                  minutes: LEAD_MINUTES[kind],
                })}
                selection={{ role: 'switch', isChecked: preferences[kind] }}
                onPress={() => {
                  const isEnabled = !preferences[kind];
                  setPreferences({ ...preferences, [kind]: isEnabled });
                  if (isEnabled && state === 'undetermined') {
                    void requestAccess();
                  }
                }}
              />
            ))}
        </ListGroup>
        <AppText variant="caption" color="textSecondary">
          {t('reminders.explanation')}
        </AppText>
      </Section>
      {isGranted && <ScheduledReminders />}
    </Screen>
  );
}
