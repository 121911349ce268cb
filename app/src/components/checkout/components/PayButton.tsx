import { formatYen } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { Button, DoubleTapGuard } from '../../common';
import type { MethodSelection } from '../hooks/useMethodSelection';

interface Props {
  selection: MethodSelection;
  /** Takes precedence over a missing method. Give one while selection.netYen is null. */
  disabledReason?: string | null;
  isLoading: boolean;
  onPress(): void;
}

/** Pays selection.netYen. It is disabled, with the reason, while offline and while no method can pay. */
export function PayButton({
  selection: { netYen, method, options, query },
  disabledReason,
  isLoading,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function findMethodReason(): string | null {
    if (method || netYen === 0) {
      return null;
    }
    if (!query.data) {
      return query.error
        ? formatter.formatError(query.error)
        : t('common.loading');
    }
    const errorCode = options[0]?.errorCode;
    return errorCode
      ? formatter.formatError(errorCode)
      : t('checkout.pay.methodNeeded');
  }

  const amountLabel = netYen
    ? t('checkout.pay.submit', { amount: formatYen(netYen) })
    : t('checkout.pay.submitFree');
  return (
    <DoubleTapGuard>
      <Button
        // A press that began under another amount must not pay this one.
        key={netYen}
        label={netYen === null ? t('checkout.pay.submitUnknown') : amountLabel}
        needsConnection
        disabledReason={
          isLoading ? null : (disabledReason ?? findMethodReason())
        }
        isLoading={isLoading}
        onPress={onPress}
      />
    </DoubleTapGuard>
  );
}
