import type { UserTier } from '@komadome/core';
import type { ComponentType } from 'react';
import type { ScreenName, ScreenProps } from './navigation';

export type ScreenDefinition = {
  [Name in ScreenName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** Below this tier the screen shows a sign-in or upgrade prompt, and its content once that is done. */
    requiredTier?: UserTier;
  };
}[ScreenName];

/** What a feature directory contributes to the navigator. */
export interface Feature {
  screens: ScreenDefinition[];
  /** Mounted beside the navigator for as long as the app runs, whichever screen is open. */
  BackgroundTask?: ComponentType;
}
