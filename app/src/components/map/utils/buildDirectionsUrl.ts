import type { Coordinates } from '@komadome/core';
import type { PlatformOSType } from 'react-native';

/** Android offers a geo: URI to every installed maps app; iOS opens Apple Maps with driving directions. */
export function buildDirectionsUrl(
  { lat, lng }: Coordinates,
  platform: PlatformOSType
): string {
  return platform === 'android'
    ? `geo:${lat},${lng}?q=${lat},${lng}`
    : `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`;
}
