import { MEMBER_CARD_CACHE_HOURS } from '@komadome/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { Button, EmptyState, ErrorState, LoadingState } from '../../common';
import { useCardToken } from '../hooks/useCardToken';

/** Takes the place of the codes while there is no token from the last 24 hours. */
export function CardUnavailable(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { error, isFetching, refetch } = useCardToken();

  function renderState(): ReactNode {
    if (!isOnline) {
      return (
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title={t('common.connectionNeeded')}
          message={t('memberCard.unavailable', {
            hours: MEMBER_CARD_CACHE_HOURS,
          })}
        >
          <Button
            label={t('common.retry')}
            variant="secondary"
            isLoading={isFetching}
            onPress={refetch}
          />
        </EmptyState>
      );
    }
    return error && !isFetching ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <LoadingState />
    );
  }
  return <View style={styles.placeholder}>{renderState()}</View>;
}

const styles = StyleSheet.create({
  placeholder: { minHeight: 300 },
});
