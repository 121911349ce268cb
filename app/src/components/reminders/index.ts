import type { Feature } from '../../types/Feature';

export const remindersFeature: Feature = { screens: [] };
