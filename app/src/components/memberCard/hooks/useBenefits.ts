import type { LocatedBenefit, Page } from '@komadome/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiQuery } from '../../../hooks/useApiQuery';
import {
  useDevicePosition,
  type DevicePosition,
} from '../../../hooks/useDevicePosition';

interface Benefits {
  query: UseQueryResult<Page<LocatedBenefit>>;
  location: DevicePosition;
}

/** Does not wait for a position. It sorts by the first fix only, so that the list does not reorder while it is read. */
export function useBenefits(): Benefits {
  const [origin, setOrigin] = useState<DevicePosition['position']>(null);
  const location = useDevicePosition(origin === null);
  if (location.position && !origin) {
    setOrigin(location.position);
  }
  const query = useApiQuery(
    'listBenefits',
    { query: { lat: origin?.lat, lng: origin?.lng } },
    { placeholderData: keepPreviousData }
  );
  return { query, location };
}
