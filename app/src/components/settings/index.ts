import type { Feature } from '../../types/Feature';

export { SettingsTab } from './SettingsTab';

export const settingsFeature: Feature = { screens: [] };
