import {
  formatYen,
  SECOND_MS,
  toEpochMs,
  type ParkingSession,
} from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useTickingTime } from '../../../hooks/useServerTime';
import { spacing } from '../../../theme';
import { AmountPanel, ProgressBar } from '../../common';
import { useLiveFee } from '../hooks/useLiveFee';
import { calculateIncreaseProgress } from '../utils/calculateIncreaseProgress';
import { FeeIncreaseText } from './FeeIncreaseText';

const TICK_INTERVAL_MS = 5 * SECOND_MS;

interface Props {
  session: ParkingSession;
  children?: ReactNode;
}

function getLabelKey({
  status,
  isFollowOn,
}: ParkingSession): 'paying' | 'paid' | 'overstay' | 'accruing' {
  if (status === 'paying' || status === 'paid') {
    return status;
  }
  return isFollowOn ? 'overstay' : 'accruing';
}

/** A tracked parking session's fee so far, with its progress to the next increase. */
export function LiveFeePanel({ session, children }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { feeYen, nextIncrease } = useLiveFee(session);
  const nowMs = useTickingTime(
    useIsScreenActive() ? TICK_INTERVAL_MS : Infinity
  );

  return (
    <AmountPanel
      label={t(`parking.session.labels.${getLabelKey(session)}`)}
      amount={formatYen(feeYen)}
      title={formatter.formatLotAndStall(
        formatter.localize(session.lotName, session.lotNameEn),
        session.stallNo
      )}
      detail={formatter.joinParts(
        t('parking.session.since', {
          time: formatter.formatTime(session.entryAt),
        }),
        formatter.formatDuration(nowMs - toEpochMs(session.entryAt))
      )}
    >
      {nextIncrease && (
        <View style={styles.block}>
          <ProgressBar
            fraction={calculateIncreaseProgress(session, nextIncrease, nowMs)}
          />
          <FeeIncreaseText increase={nextIncrease} />
        </View>
      )}
      {children ? <View style={styles.block}>{children}</View> : null}
    </AmountPanel>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, marginTop: spacing.sm },
});
