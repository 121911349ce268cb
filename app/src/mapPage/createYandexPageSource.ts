import type { WebPageSource } from '../services/NativeViews';
import { PAGE_SCRIPT } from './pageScript.generated';
import { PAGE_STYLES } from './pageStyles';

interface YandexPageOptions {
  apiKey: string;
  /** The page's address, which the HTTP Referer restriction of apiKey must allow. */
  baseUrl: string;
}

export function createYandexPageSource({
  apiKey,
  baseUrl,
}: YandexPageOptions): WebPageSource {
  const html = `<!doctype html>
<html lang="ja">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Komadome</title>
<style>${PAGE_STYLES}</style>
</head>
<body>
<div id="map"></div>
<script src="https://api-maps.yandex.ru/v3/?apikey=${encodeURIComponent(apiKey)}&amp;lang=en_US"></script>
<script>${PAGE_SCRIPT}</script>
</body>
</html>`;
  return { html, baseUrl };
}
