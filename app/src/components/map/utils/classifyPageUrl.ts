import type { WebPageSource } from '../../../services/NativeViews';

/** The logo, the terms of use and the "Open in Yandex Maps" button that Yandex draws on its map. */
const PROVIDER_LINK_PATTERN = /^https:\/\/yandex\.(com|ru)\/(maps|legal)\b/;

function normalizeUrl(url: string): string {
  return url.toLowerCase().replace(/\/$/, '');
}

/** The web view holds only the map page, because whatever it shows receives the user's position. */
export function classifyPageUrl(
  url: string,
  source: WebPageSource
): 'page' | 'providerLink' | 'blocked' {
  const pageUrl = 'uri' in source ? source.uri : source.baseUrl;
  if (url === 'about:blank' || normalizeUrl(url) === normalizeUrl(pageUrl)) {
    return 'page';
  }
  return PROVIDER_LINK_PATTERN.test(url) ? 'providerLink' : 'blocked';
}
