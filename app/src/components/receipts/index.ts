import type { Feature } from '../../types/Feature';
import { ReceiptDetailScreen } from './ReceiptDetailScreen';

export { ReceiptsTab } from './ReceiptsTab';

export const receiptsFeature: Feature = {
  screens: [
    {
      name: 'ReceiptDetail',
      component: ReceiptDetailScreen,
      requiredTier: 'light',
    },
  ],
};
