import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAuth } from '../../../providers/AuthProvider';
import { spacing } from '../../../theme';
import { ConfirmDialog, ListGroup, ListRow } from '../../common';

export function SignOutSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signOut } = useAuth();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.section}>
      <ListGroup>
        <ListRow
          icon={LogOut}
          title={t('settings.signOut.action')}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          icon={UserRoundX}
          iconColor="error"
          title={t('settings.deletion.title')}
          titleColor="error"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message')}
          confirmLabel={t('settings.signOut.action')}
          onConfirm={() => signOut('requested')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
});
