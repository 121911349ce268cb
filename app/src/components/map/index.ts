import type { Feature } from '../../types/Feature';
import { LotDetailScreen } from './LotDetailScreen';

export { PlaceResults } from './components/PlaceResults';
export { MapTab } from './MapTab';

export const mapFeature: Feature = {
  screens: [{ name: 'LotDetail', component: LotDetailScreen }],
};
