import type { Feature } from '../../types/Feature';
import { ChangePhoneScreen } from './ChangePhoneScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { LicencesScreen } from './LicencesScreen';
import { PermissionsScreen } from './PermissionsScreen';
import { PrivacyScreen } from './PrivacyScreen';

export { SettingsTab } from './SettingsTab';

export const settingsFeature: Feature = {
  screens: [
    {
      name: 'EditProfile',
      component: EditProfileScreen,
      requiredTier: 'light',
    },
    {
      name: 'ChangePhone',
      component: ChangePhoneScreen,
      requiredTier: 'light',
    },
    {
      name: 'DeleteAccount',
      component: DeleteAccountScreen,
      requiredTier: 'light',
    },
    { name: 'Permissions', component: PermissionsScreen },
    { name: 'Privacy', component: PrivacyScreen },
    { name: 'Licences', component: LicencesScreen },
  ],
};
