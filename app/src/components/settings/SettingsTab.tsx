import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../providers/AuthProvider';
import { useServices } from '../../providers/ServicesContext';
import { AppText, ListGroup, ListRow, Screen, Section } from '../common';
import { RemindersRow } from '../reminders';
import { AccountPanel } from './components/AccountPanel';
import { AccountSection } from './components/AccountSection';
import { LanguageRow } from './components/LanguageRow';
import { SignOutSection } from './components/SignOutSection';

export function SettingsTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAuth();
  const { appVersion } = useServices().deviceInspector.getDeviceDetails();
  return (
    <Screen title={t('common.tabs.Settings')}>
      <AccountPanel user={user} />
      {user && <AccountSection user={user} />}
      <Section title={t('settings.sections.app')}>
        <ListGroup>
          <LanguageRow />
          {user && <RemindersRow />}
          <ListRow
            icon={MapPin}
            title={t('settings.permissions.title')}
            onPress={() => navigation.navigate('Permissions')}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.sections.about')}>
        <ListGroup>
          <ListRow
            icon={ShieldCheck}
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={Scale}
            title={t('settings.licences.title')}
            onPress={() => navigation.navigate('Licences')}
          />
        </ListGroup>
      </Section>
      {user && <SignOutSection />}
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('settings.version', { appVersion })}
      </AppText>
    </Screen>
  );
}
