import type { Feature } from '../../types/Feature';

export const reservationsFeature: Feature = { screens: [] };
