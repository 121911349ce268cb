import type { Feature } from '../../types/Feature';

export const parkingFeature: Feature = { screens: [] };
