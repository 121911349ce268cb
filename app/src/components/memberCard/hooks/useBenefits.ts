import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import {
  useDevicePosition,
  type DevicePosition,
} from '../../../hooks/useDevicePosition';
import {
  usePagedApiQuery,
  type PagedQuery,
} from '../../../hooks/usePagedApiQuery';

interface Benefits extends PagedQuery<'listBenefits'> {
  location: DevicePosition;
}

/** Does not wait for a position. It sorts by the first fix only, so that the list does not reorder while it is read. */
export function useBenefits(): Benefits {
  const [origin, setOrigin] = useState<DevicePosition['position']>(null);
  const location = useDevicePosition(origin === null);
  if (location.position && !origin) {
    setOrigin(location.position);
  }
  const pagedQuery = usePagedApiQuery(
    'listBenefits',
    { query: { lat: origin?.lat, lng: origin?.lng } },
    { placeholderData: keepPreviousData }
  );
  return { ...pagedQuery, location };
}
