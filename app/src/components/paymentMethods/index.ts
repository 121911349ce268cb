import type { Feature } from '../../types/Feature';
import { AddCardScreen } from './AddCardScreen';
import { LinkWalletScreen } from './LinkWalletScreen';
import { PaymentMethodsScreen } from './PaymentMethodsScreen';

export const paymentMethodsFeature: Feature = {
  screens: [
    {
      name: 'PaymentMethods',
      component: PaymentMethodsScreen,
      requiredTier: 'light',
    },
    { name: 'AddCard', component: AddCardScreen, requiredTier: 'light' },
    { name: 'LinkWallet', component: LinkWalletScreen, requiredTier: 'light' },
  ],
};
