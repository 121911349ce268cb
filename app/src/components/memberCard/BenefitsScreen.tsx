import Gift from 'lucide-react-native/icons/gift';
import IdCard from 'lucide-react-native/icons/id-card';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  PagedListFooter,
  QueryBoundary,
  Screen,
  screenContentStyle,
  Section,
} from '../common';
import { BenefitCard } from './components/BenefitCard';
import { useBenefits } from './hooks/useBenefits';

export function BenefitsScreen({
  navigation,
}: ScreenProps<'Benefits'>): ReactNode {
  const { t } = useTranslation();
  const { query, items: benefits, loadNextPage, location } = useBenefits();
  const isSortedByDistance = benefits.some(
    ({ distanceMeters }) => distanceMeters !== null
  );

  const header = (
    <View style={styles.header}>
      {location.status === 'notPermitted' && (
        <ListGroup>
          <ListRow
            icon={LocateFixed}
            title={t('common.turnOnLocation')}
            subtitle={t('memberCard.benefits.sortByDistance')}
            onPress={location.permission.requestAccess}
          />
        </ListGroup>
      )}
      <Section
        title={t(
          isSortedByDistance
            ? 'memberCard.benefits.nearestFirst'
            : 'memberCard.benefits.all'
        )}
      />
    </View>
  );

  return (
    <Screen
      title={t('memberCard.benefits.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('memberCard.benefits.showCard')}
          icon={IdCard}
          onPress={() => navigation.popTo('Tabs', { screen: 'Card' })}
        />
      }
    >
      <FlatList
        tabIndex={0}
        data={benefits}
        renderItem={({ item }) => <BenefitCard benefit={item} />}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={benefits.length > 0 ? header : null}
        ListFooterComponent={<PagedListFooter query={query} />}
        onEndReached={loadNextPage}
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() => (
              <EmptyState
                icon={Gift}
                title={t('memberCard.benefits.emptyTitle')}
                message={t('memberCard.benefits.emptyMessage')}
              />
            )}
          </QueryBoundary>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
