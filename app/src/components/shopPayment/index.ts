import type { Feature } from '../../types/Feature';
import { ShopPaymentScreen } from './ShopPaymentScreen';

export const shopPaymentFeature: Feature = {
  screens: [
    { name: 'ShopPayment', component: ShopPaymentScreen, requiredTier: 'full' },
  ],
};
