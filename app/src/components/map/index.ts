import type { Feature } from '../../types/Feature';

export { MapTab } from './MapTab';

export const mapFeature: Feature = { screens: [] };
