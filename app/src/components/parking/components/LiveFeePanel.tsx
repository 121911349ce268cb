import { formatYen, type TrackedSession } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme';
import { FeeLineItems } from '../../checkout';
import { AmountPanel, AppText, ProgressBar } from '../../common';
import { useLiveFee } from '../hooks/useLiveFee';

interface Props {
  session: TrackedSession;
  children?: ReactNode;
}

function getLabelKey({
  status,
  isFollowOn,
}: TrackedSession): 'paying' | 'paid' | 'overstay' | 'accruing' {
  if (status === 'paying' || status === 'paid') {
    return status;
  }
  return isFollowOn ? 'overstay' : 'accruing';
}

/** A tracked parking session's fee so far, with its progress to the next increase. */
export function LiveFeePanel({ session, children }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { feeYen, nextIncrease, progress, elapsedMs } = useLiveFee(session);

  return (
    <AmountPanel
      label={t(`parking.session.labels.${getLabelKey(session)}`)}
      labelColor={session.status === 'paid' ? 'success' : undefined}
      amount={formatYen(feeYen)}
      title={formatter.formatLotAndStall(
        formatter.localize(session.lotName, session.lotNameEn),
        session.stallNo
      )}
      detail={formatter.joinParts(
        t('parking.session.since', {
          time: formatter.formatTime(session.entryAt),
        }),
        formatter.formatDuration(elapsedMs)
      )}
    >
      {nextIncrease && (
        <View style={styles.block}>
          <ProgressBar fraction={progress} />
          <AppText variant="small" color="warning" isCentered>
            {t('parking.session.nextIncrease', {
              amount: formatYen(nextIncrease.feeYen),
              time: formatter.formatTime(nextIncrease.at),
            })}
          </AppText>
        </View>
      )}
      {children ? <View style={styles.block}>{children}</View> : null}
      {/* After a projected increase, the line items are outdated until the next response. */}
      {feeYen === session.feeYen && session.feeLineItems.length > 0 && (
        <View style={styles.block}>
          <FeeLineItems items={session.feeLineItems} />
        </View>
      )}
    </AmountPanel>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, marginTop: spacing.sm },
});
