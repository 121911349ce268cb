import type { WebPageSource } from '../../../app/src/services/NativeViews';

export function getMapPageSource(): WebPageSource {
  return { uri: new URL('map.html', window.location.href).href };
}
