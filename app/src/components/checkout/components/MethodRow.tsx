import type { MethodErrorCode, PaymentMethod } from '@komadome/core';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { ListRow } from '../../common';
import { MethodBadge } from './MethodBadge';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  method: PaymentMethod;
  /** Defaults to the error of an expired or revoked status. */
  errorCode?: MethodErrorCode | null;
}

export function MethodRow({
  method,
  errorCode = method.status === 'active' ? null : `method_${method.status}`,
  ...rowProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function describeMethod(): string {
    if (errorCode) {
      return method.revocationReason === 'unknown_device'
        ? t('checkout.method.revokedOnNewDevice')
        : formatter.formatError(errorCode);
    }
    const expiry = `${String(method.expMonth).padStart(2, '0')}/${String(method.expYear).slice(-2)}`;
    return method.kind === 'card'
      ? t('checkout.method.validThrough', { expiry })
      : t('checkout.method.linked');
  }

  return (
    <ListRow
      leading={<MethodBadge {...method} />}
      title={formatter.formatMethod(method)}
      subtitle={describeMethod()}
      subtitleColor={errorCode ? 'warning' : undefined}
      {...rowProps}
    />
  );
}
