import type { LocatedBenefit } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme';
import { AppText, ListGroup, ListRow } from '../../common';

interface Props {
  benefit: LocatedBenefit;
}

export function BenefitCard({ benefit }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { lotId, distanceMeters } = benefit;
  const description = formatter.localize(
    benefit.description,
    benefit.descriptionEn
  );
  return (
    <View style={styles.card}>
      <ListGroup>
        <View style={styles.offer}>
          <AppText role="heading" variant="button" color="partner">
            {formatter.localize(benefit.name, benefit.nameEn)}
          </AppText>
          {description ? (
            <AppText variant="small" color="textSecondary">
              {description}
            </AppText>
          ) : null}
        </View>
        <ListRow
          icon={Store}
          iconColor="partner"
          title={
            formatter.localize(benefit.facilityName, benefit.facilityNameEn) ??
            t('memberCard.benefits.everyFacility')
          }
          subtitle={
            distanceMeters === null
              ? null
              : formatter.formatDistance(distanceMeters)
          }
          onPress={
            lotId
              ? () => navigation.navigate('LotDetail', { lotId })
              : undefined
          }
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  offer: { gap: spacing.xs, padding: spacing.panel },
});
