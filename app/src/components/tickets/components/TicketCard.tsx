import { toTokyoDate, type Ticket } from '@komadome/core';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../providers/ServicesContext';
import { colors, radii, spacing } from '../../../theme';
import { AppText, Badge, IconTile, Touchable } from '../../common';

const NOTCH_RADIUS = 8;
const BADGE_COLORS = {
  appUsable: 'success',
  machineOnly: 'textSecondary',
  applied: 'warning',
  used: 'textSecondary',
  expired: 'textSecondary',
} as const;

interface Props {
  ticket: Ticket;
  onShowCode(): void;
}

function Perforation(): ReactNode {
  return (
    <Svg width="100%" height={2 * NOTCH_RADIUS} aria-hidden>
      <Line
        x1={0}
        x2="100%"
        y1={NOTCH_RADIUS}
        y2={NOTCH_RADIUS}
        stroke={colors.border}
        strokeWidth={1.5}
        strokeDasharray="5 5"
      />
      {['0%', '100%'].map((centerX) => (
        <Circle
          key={centerX}
          cx={centerX}
          cy={NOTCH_RADIUS}
          r={NOTCH_RADIUS}
          fill={colors.background}
        />
      ))}
    </Svg>
  );
}

/** Only a ticket that the app can apply is in full colour. Any unused ticket shows its code on a tap. */
export function TicketCard({ ticket, onShowCode }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { serverClock } = useServices();
  const usability = ticket.appUsable ? 'appUsable' : 'machineOnly';
  const state = ticket.status === 'unused' ? usability : ticket.status;
  const isUnused = ticket.status === 'unused';
  const expiresToday =
    isUnused && ticket.validUntil === toTokyoDate(serverClock.getTimeMs());

  const content = (
    <>
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText
            variant="title"
            color={state === 'appUsable' ? 'text' : 'textSecondary'}
          >
            {formatter.formatTicketValue(ticket)}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {formatter.localize(ticket.issuerFacility, ticket.issuerFacilityEn)}
          </AppText>
          {state === 'machineOnly' && (
            <AppText variant="small" color="textSecondary">
              {t('checkout.tickets.machineOnly')}
            </AppText>
          )}
        </View>
        {isUnused && <IconTile icon={QrCode} />}
      </View>
      <Perforation />
      <View style={styles.footer}>
        <AppText
          variant="small"
          color={expiresToday ? 'warning' : 'textSecondary'}
          style={styles.validity}
        >
          {expiresToday
            ? t('tickets.expiresToday')
            : t('tickets.validUntil', {
                date: formatter.formatDate(ticket.validUntil),
              })}
        </AppText>
        <Badge
          label={t(`tickets.states.${state}`)}
          color={BADGE_COLORS[state]}
        />
      </View>
    </>
  );
  return isUnused ? (
    <Touchable
      accessibilityHint={t('tickets.code.show')}
      onPress={onShowCode}
      style={styles.card}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.card}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.panel,
  },
  text: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.panel,
  },
  validity: { flexShrink: 1 },
});
