import { MINUTE_MS } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTickingTime } from '../../../hooks/useServerTime';
import { AppText, ListGroup, ListRow, Panel, Section } from '../../common';
import { usePlannedReminders } from '../hooks/usePlannedReminders';

export function ScheduledReminders(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const reminders = usePlannedReminders(useTickingTime(MINUTE_MS));
  return (
    reminders && (
      <Section title={t('reminders.scheduled')}>
        {reminders.length === 0 ? (
          <Panel>
            <AppText variant="small" color="textSecondary">
              {t('reminders.nothingScheduled')}
            </AppText>
          </Panel>
        ) : (
          <ListGroup>
            {reminders.map(({ id, kind, location, dueAtMs }) => (
              <ListRow
                key={id}
                title={formatter.joinParts(
                  formatter.formatTime(dueAtMs),
                  t(`reminders.${kind}.label`)
                )}
                subtitle={location}
              />
            ))}
          </ListGroup>
        )}
      </Section>
    )
  );
}
