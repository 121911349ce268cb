import type { Feature } from '../../types/Feature';
import { MachinePaymentScreen } from './MachinePaymentScreen';

export const machinePaymentFeature: Feature = {
  screens: [
    {
      name: 'MachinePayment',
      component: MachinePaymentScreen,
      requiredTier: 'light',
    },
  ],
};
