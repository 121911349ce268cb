import type { Feature } from '../../types/Feature';

export { ReceiptsTab } from './ReceiptsTab';

export const receiptsFeature: Feature = { screens: [] };
