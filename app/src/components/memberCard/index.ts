import type { Feature } from '../../types/Feature';
import { BenefitsScreen } from './BenefitsScreen';
import { CardRenewal } from './components/CardRenewal';
import { PointsHistoryScreen } from './PointsHistoryScreen';

export { MemberCardTab } from './MemberCardTab';

export const memberCardFeature: Feature = {
  screens: [
    {
      name: 'PointsHistory',
      component: PointsHistoryScreen,
      requiredTier: 'full',
    },
    { name: 'Benefits', component: BenefitsScreen, requiredTier: 'full' },
  ],
  BackgroundTask: CardRenewal,
};
