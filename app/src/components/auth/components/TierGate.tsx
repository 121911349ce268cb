import type { UserTier } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coins from 'lucide-react-native/icons/coins';
import IdCard from 'lucide-react-native/icons/id-card';
import LogIn from 'lucide-react-native/icons/log-in';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../../providers/AuthProvider';
import { Button, EmptyState, ListGroup, ListRow, Screen } from '../../common';

const ADVANTAGES = [
  ['points', Coins],
  ['card', IdCard],
  ['tickets', Ticket],
  ['shops', Store],
  ['reservations', CalendarClock],
] as const;

interface Props {
  requiredTier: UserTier;
  title?: string;
  children: ReactNode;
}

/** Shows a sign-in or upgrade screen in place of children until the user has requiredTier. */
export function TierGate({
  requiredTier,
  title = 'Komadome',
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAuth();

  if (!user) {
    return (
      <Screen
        title={title}
        footer={
          <Button
            label={t('auth.signInPrompt.action')}
            onPress={() =>
              navigation.navigate('PhoneVerify', { tier: requiredTier })
            }
          />
        }
      >
        <EmptyState
          icon={LogIn}
          title={t('auth.signInPrompt.title')}
          message={t('auth.signInPrompt.message')}
        />
      </Screen>
    );
  }
  if (requiredTier === 'full' && user.tier === 'light') {
    return (
      <Screen
        title={title}
        footer={
          <Button
            label={t('auth.upgrade.title')}
            onPress={() =>
              navigation.navigate('ProfileSetup', { tier: 'full' })
            }
          />
        }
      >
        <EmptyState
          icon={Sparkles}
          title={t('auth.upgrade.heading')}
          message={t('auth.upgrade.message')}
        />
        <ListGroup>
          {ADVANTAGES.map(([key, icon]) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`auth.advantages.${key}`)}
            />
          ))}
        </ListGroup>
      </Screen>
    );
  }
  return children;
}
