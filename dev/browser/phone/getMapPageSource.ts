import { createYandexPageSource } from '../../../app/src/mapPage/createYandexPageSource';
import type { WebPageSource } from '../../../app/src/services/NativeViews';

/** Returns the Yandex page when there is a key, else the stand-in. An automated browser ignores .env, so that no test contacts Yandex. */
export function getMapPageSource(): WebPageSource {
  const apiKey: string | null | undefined = navigator.webdriver
    ? localStorage.getItem('yandexMapsApiKey')
    : import.meta.env.YANDEX_MAPS_API_KEY;
  return apiKey
    ? createYandexPageSource({ apiKey, baseUrl: window.location.origin })
    : { uri: new URL('map.html', window.location.href).href };
}
