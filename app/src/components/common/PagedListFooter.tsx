import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ErrorBanner } from './Banner';
import { Button } from './Button';

interface Props {
  query: UseInfiniteQueryResult<unknown>;
}

/** Ends a paged list until its last page has loaded. The button covers an onEndReached that failed or came during a refetch. */
export function PagedListFooter({ query }: Props): ReactNode {
  const { t } = useTranslation();
  const error = query.isFetchNextPageError ? query.error : null;
  return (
    query.hasNextPage && (
      <View style={styles.footer}>
        <ErrorBanner error={error} />
        <Button
          label={t(error ? 'common.retry' : 'common.showMore')}
          variant="link"
          isLoading={query.isFetching}
          onPress={query.fetchNextPage}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, marginTop: spacing.md },
});
