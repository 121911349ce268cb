import type { User } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasIconSpace } from '../../../hooks/useHasIconSpace';
import { colors, radii, spacing } from '../../../theme';
import { AppText, Badge, Button, Panel } from '../../common';

interface Props {
  user: User | null;
}

/** Shows who is signed in, and offers the next tier. */
export function AccountPanel({ user }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasIconSpace = useHasIconSpace();
  const role = user?.tier ?? 'visitor';
  const displayName = user
    ? (user.name ?? user.nickname)
    : t('settings.account.visitor');
  return (
    <Panel isMain style={role === 'full' && styles.memberPanel}>
      <View style={styles.identity}>
        {hasIconSpace && (
          <View style={styles.avatar}>
            <UserRound size={28} color={colors.accent} />
          </View>
        )}
        <View style={styles.text}>
          {displayName ? (
            <AppText variant="button" style={styles.name}>
              {displayName}
            </AppText>
          ) : null}
          {user && <Badge label={t(`settings.account.${user.tier}`)} />}
        </View>
      </View>
      {role !== 'full' && (
        <AppText variant="small" color="textSecondary">
          {t(`settings.account.${role}Offer`)}
        </AppText>
      )}
      {role === 'visitor' && (
        <Button
          label={t('auth.signInPrompt.action')}
          onPress={() => navigation.navigate('PhoneVerify', {})}
        />
      )}
      {role === 'light' && (
        <Button
          label={t('auth.upgrade.title')}
          onPress={() => navigation.navigate('ProfileSetup', { tier: 'full' })}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  memberPanel: { backgroundColor: colors.accentDeep },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.panel },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  name: { alignSelf: 'stretch' },
});
