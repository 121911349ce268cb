import { MAX_TICKETS_PER_PAYMENT } from '@komadome/core';
import Plus from 'lucide-react-native/icons/plus';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../types/navigation';
import {
  AppText,
  Button,
  EmptyState,
  QueryBoundary,
  Screen,
  SegmentedControl,
} from '../common';
import { TicketCard } from './components/TicketCard';
import { TicketCodeDialog } from './components/TicketCodeDialog';
import { useTicketGroups, type TicketGroupName } from './hooks/useTicketGroups';

const GROUP_NAMES: TicketGroupName[] = ['current', 'past'];

export function TicketsScreen({
  navigation,
}: ScreenProps<'Tickets'>): ReactNode {
  const { t } = useTranslation();
  const [groupName, setGroupName] = useState<TicketGroupName>('current');
  const [shownTicketId, setShownTicketId] = useState<string | null>(null);
  const { query, groups } = useTicketGroups(shownTicketId !== null);
  const tickets = groups[groupName];
  const shownTicket = groups.current.find(
    ({ id, status }) => id === shownTicketId && status === 'unused'
  );

  if (shownTicketId !== null && !shownTicket) {
    setShownTicketId(null);
  }

  return (
    <Screen
      title={t('tickets.title')}
      footer={
        <Button
          label={t('checkout.tickets.add')}
          icon={Plus}
          needsConnection
          onPress={() => navigation.navigate('AddTicket')}
        />
      }
    >
      <SegmentedControl
        label={t('tickets.title')}
        options={GROUP_NAMES.map((value) => ({
          value,
          label: t(`tickets.groups.${value}.label`),
        }))}
        value={groupName}
        onChange={setGroupName}
      />
      <QueryBoundary query={query}>
        {() =>
          tickets.length === 0 ? (
            <EmptyState
              icon={TicketIcon}
              title={t(`tickets.groups.${groupName}.emptyTitle`)}
              message={t(`tickets.groups.${groupName}.emptyMessage`)}
            />
          ) : (
            tickets.map((ticket) => (
              <TicketCard
                key={ticket.id}
                ticket={ticket}
                onShowCode={() => setShownTicketId(ticket.id)}
              />
            ))
          )
        }
      </QueryBoundary>
      {groupName === 'current' && tickets.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('tickets.usage', { limit: MAX_TICKETS_PER_PAYMENT })}
        </AppText>
      )}
      {shownTicket && (
        <TicketCodeDialog
          ticket={shownTicket}
          onClose={() => setShownTicketId(null)}
        />
      )}
    </Screen>
  );
}
