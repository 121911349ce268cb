import type { Feature } from '../../types/Feature';
import { PayParkingScreen } from './PayParkingScreen';
import { StallEntryScreen } from './StallEntryScreen';

export { LiveFeePanel } from './components/LiveFeePanel';
export { LotIllustration } from './components/LotIllustration';
export { NearbyLotList } from './components/NearbyLotList';
export { NearbyStallEntry } from './components/NearbyStallEntry';
export { useNearbyLots } from './hooks/useNearbyLots';
export { useTrackedSessions } from './hooks/useTrackedSessions';

export const parkingFeature: Feature = {
  screens: [
    { name: 'StallEntry', component: StallEntryScreen, requiredTier: 'light' },
    { name: 'PayParking', component: PayParkingScreen, requiredTier: 'light' },
  ],
};
