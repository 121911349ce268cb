import type { Feature } from '../../types/Feature';

export { MemberCardTab } from './MemberCardTab';

export const memberCardFeature: Feature = { screens: [] };
