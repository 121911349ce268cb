import type { Feature } from '../../types/Feature';

export const shopPaymentFeature: Feature = { screens: [] };
