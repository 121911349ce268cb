import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAuth } from '../../providers/AuthProvider';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { AppText, Banner, Button, Logo, Screen } from '../common';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { signOutReason } = useAuth();
  return (
    <Screen>
      {signOutReason && signOutReason !== 'requested' && (
        <Banner message={t(`auth.signOutNotices.${signOutReason}`)} />
      )}
      <View style={styles.brand}>
        <Logo size={104} />
        <AppText role="heading" variant="display" style={styles.name}>
          Komadome
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('auth.tagline')}
        </AppText>
      </View>
      <Button
        label={t('auth.fullSignUp')}
        caption={t('auth.fullSignUpCaption')}
        onPress={() => navigation.navigate('PhoneVerify', { tier: 'full' })}
      />
      <Button
        label={t('auth.lightSignUp')}
        caption={t('auth.lightSignUpCaption')}
        variant="secondary"
        onPress={() => navigation.navigate('PhoneVerify', { tier: 'light' })}
      />
      <View style={styles.links}>
        <Button
          label={t('auth.signIn')}
          variant="link"
          onPress={() => navigation.navigate('PhoneVerify', {})}
        />
        <Button
          label={t('auth.browseMap')}
          variant="link"
          onPress={() => navigation.navigate('Tabs')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.panel,
  },
  name: { marginTop: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
});
