import type { Lot } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme';
import { AppText, Button, Panel } from '../../common';
import { LotIllustration } from '../../parking';

interface Props {
  nearestLot: Lot | undefined;
}

/** The main panel while no parking session is tracked. */
export function IdlePanel({ nearestLot }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  return (
    <Panel isMain>
      <LotIllustration />
      <View style={styles.text}>
        <AppText role="heading" variant="button" isCentered>
          {t('home.idle.title')}
        </AppText>
        <AppText variant="small" color="textSecondary" isCentered>
          {t('home.idle.message')}
        </AppText>
      </View>
      {nearestLot ? (
        <Button
          label={t('home.idle.enterStall')}
          caption={formatter.localize(nearestLot.name, nearestLot.nameEn)}
          onPress={() =>
            navigation.navigate('StallEntry', {
              lotId: nearestLot.id,
              lot: nearestLot,
            })
          }
        />
      ) : (
        <Button
          label={t('home.idle.findParking')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
});
