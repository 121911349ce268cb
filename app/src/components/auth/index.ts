import type { Feature } from '../../types/Feature';
import { PhoneVerifyScreen } from './PhoneVerifyScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { WelcomeScreen } from './WelcomeScreen';

export { PhoneVerificationFlow } from './components/PhoneVerificationFlow';
export { ProfileEditor } from './components/ProfileEditor';
export { TierGate } from './components/TierGate';
export { hasProfile } from './utils/accountFlow';

export const authFeature: Feature = {
  screens: [
    { name: 'Welcome', component: WelcomeScreen },
    { name: 'PhoneVerify', component: PhoneVerifyScreen },
    {
      name: 'ProfileSetup',
      component: ProfileSetupScreen,
      requiredTier: 'light',
    },
  ],
};
