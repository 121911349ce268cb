import Config from 'react-native-config';
import { createYandexPageSource } from '../../mapPage/createYandexPageSource';
import type { WebPageSource } from '../NativeViews';

/** Returns the setting from app/.env without a trailing slash. */
export function requireHttpsUrl(name: 'API_URL' | 'MAP_PAGE_BASE_URL'): string {
  const url = Config[name]?.trim() ?? '';
  if (!/^https:\/\/[^\s/?#][^\s?#]*$/.test(url)) {
    throw new Error(
      `${name} in app/.env must be an https:// URL without a query, received "${url}"`
    );
  }
  return url.replace(/\/+$/, '');
}

/** Returns null when YANDEX_MAPS_API_KEY is empty. */
export function readMapPageSource(): WebPageSource | null {
  const apiKey = Config.YANDEX_MAPS_API_KEY?.trim();
  return apiKey
    ? createYandexPageSource({
        apiKey,
        baseUrl: requireHttpsUrl('MAP_PAGE_BASE_URL'),
      })
    : null;
}
