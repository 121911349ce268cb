import type { DeviceDetails } from '@komadome/core';

export interface DeviceInspector {
  getDeviceDetails(): Required<Omit<DeviceDetails, 'installationId'>>;
  /** Returns a BCP 47 tag such as ja-JP. */
  getLanguageTag(): string;
  getTextScale(this: void): number;
  /** Returns the unsubscribe function. */
  subscribeToTextScale(this: void, onChange: () => void): () => void;
}
