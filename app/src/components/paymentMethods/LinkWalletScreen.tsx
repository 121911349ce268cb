import { WALLET_KINDS, type WalletKind } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../providers/ServicesContext';
import { colors } from '../../theme';
import { ActionPage, MethodBadge, usePaymentMethods } from '../checkout';
import {
  AppText,
  Badge,
  Banner,
  ErrorBanner,
  ListGroup,
  ListRow,
  Screen,
} from '../common';
import { useMethodRegistration } from './hooks/useMethodRegistration';

export function LinkWalletScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { paymentGateway } = useServices();
  const isOnline = useIsOnline();
  const methods = usePaymentMethods().data?.items ?? [];
  const registration = useMethodRegistration((kind: WalletKind) =>
    paymentGateway.linkWallet(kind)
  );

  function renderStatus(kind: WalletKind): ReactNode {
    if (registration.isBusy && registration.input === kind) {
      return (
        <ActivityIndicator
          color={colors.accent}
          aria-label={t('common.loading')}
        />
      );
    }
    return (
      methods.some(
        (method) => method.kind === kind && method.status === 'active'
      ) && <Badge label={t('checkout.method.linked')} color="success" />
    );
  }

  return (
    <Screen title={t('checkout.method.linkWallet')}>
      <AppText color="textSecondary">
        {t('paymentMethods.walletExplanation')}
      </AppText>
      {isOnline ? (
        <ErrorBanner error={registration.error} />
      ) : (
        <Banner tone="warning" message={t('common.connectionNeeded')} />
      )}
      <ListGroup>
        {WALLET_KINDS.map((kind) => (
          <ListRow
            key={kind}
            leading={<MethodBadge kind={kind} brand={null} />}
            title={formatter.formatMethod({ kind, brand: null, last4: null })}
            trailing={renderStatus(kind)}
            isDisabled={!isOnline || registration.isBusy}
            onPress={() => registration.startRegistration(kind)}
          />
        ))}
      </ListGroup>
      {registration.actionUrl && registration.input && (
        <ActionPage
          url={registration.actionUrl}
          methodKind={registration.input}
          onClose={registration.closeActionPage}
        />
      )}
    </Screen>
  );
}
