import type { Feature } from '../../types/Feature';

export const scannerFeature: Feature = { screens: [] };
