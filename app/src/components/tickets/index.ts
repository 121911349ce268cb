import type { Feature } from '../../types/Feature';

export const ticketsFeature: Feature = { screens: [] };
