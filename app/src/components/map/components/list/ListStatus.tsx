import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { colors, spacing } from '../../../../theme';
import { AppText, Button } from '../../../common';
import type { LotMap } from '../../hooks/useLotMap';
import { createCamera } from '../../utils/camera';

interface MessageProps {
  text: string;
  action?: { label: string; onPress(): void };
}

function StatusMessage({ text, action }: MessageProps): ReactNode {
  return (
    <View role="status" style={styles.status}>
      <AppText variant="small" color="textSecondary" isCentered>
        {text}
      </AppText>
      {action && <Button {...action} variant="link" />}
    </View>
  );
}

/** Explains an empty or incomplete list, and offers the way to fill it. */
export function ListStatus({ lotMap }: { lotMap: LotMap }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { area, clusteredCount, filter } = lotMap;

  if (clusteredCount > 0) {
    return <StatusMessage text={t('map.list.clustered')} />;
  }
  if (lotMap.visibleListings.length > 0) {
    return null;
  }
  if (area.status === 'loading') {
    return (
      <ActivityIndicator
        color={colors.accent}
        aria-label={t('common.loading')}
        style={styles.status}
      />
    );
  }
  if (area.status === 'failed') {
    const cachedPin = isOnline ? null : (area.lots[0] ?? area.clusters[0]);
    return (
      <StatusMessage
        text={t(isOnline ? 'common.loadFailed' : 'map.list.notCached')}
        action={
          cachedPin
            ? {
                label: t('map.list.showCached'),
                onPress: () =>
                  lotMap.viewport.setCamera(createCamera(cachedPin)),
              }
            : { label: t('common.retry'), onPress: area.refetch }
        }
      />
    );
  }
  return Object.values(filter).some(Boolean) ? (
    <StatusMessage
      text={t('map.list.noMatch')}
      action={{
        label: t('map.filters.clear'),
        onPress: () => lotMap.setFilter({}),
      }}
    />
  ) : (
    <StatusMessage text={t('map.list.empty')} />
  );
}

const styles = StyleSheet.create({
  status: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.panel,
  },
});
