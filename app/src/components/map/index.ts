import type { Feature } from '../../types/Feature';
import { LotDetailScreen } from './LotDetailScreen';

export { MapTab } from './MapTab';

export const mapFeature: Feature = {
  screens: [{ name: 'LotDetail', component: LotDetailScreen }],
};
