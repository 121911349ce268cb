import type { Lot, Shop } from '@komadome/core';
import { useSyncExternalStore } from 'react';
import { createRequiredContext } from '../../../app/src/utils/createRequiredContext';
import type { DeviceState } from '../../appFakes/FakeDevice';
import type { PhoneControls } from '../phone/PhoneControls';

export interface Catalog {
  lots: Lot[];
  shops: Shop[];
}

export interface Phone extends PhoneControls {
  phoneWindow: Window;
}

export const [SimulatorContext, useSimulator] = createRequiredContext<
  Phone & Catalog
>('SimulatorContext');

export function useDeviceState(): DeviceState {
  const { device } = useSimulator();
  return useSyncExternalStore(device.changes.subscribe, () => device.state);
}
