import Config from 'react-native-config';
import { readMapPageSource, requireHttpsUrl } from './buildSettings';

jest.mock('react-native-config', () => ({}));

test.each([
  undefined,
  '',
  'http://api.example.com',
  'api.example.com',
  'https://',
  'https://example.com?a=1',
])('refuses API_URL %p and names the setting', (url) => {
  Config.API_URL = url;
  expect(() => requireHttpsUrl('API_URL')).toThrow(/^API_URL .* https:/);
});

test('removes spaces and a trailing slash from a URL', () => {
  Config.API_URL = ' https://example.com/api/ ';
  expect(requireHttpsUrl('API_URL')).toBe('https://example.com/api');
});

test('there is a map page only with an API key', () => {
  Config.YANDEX_MAPS_API_KEY = '';
  expect(readMapPageSource()).toBeNull();

  Config.YANDEX_MAPS_API_KEY = 'test-key';
  Config.MAP_PAGE_BASE_URL = 'https://app.example.com';
  expect(readMapPageSource()).toEqual({
    html: expect.stringContaining('test-key'),
    baseUrl: 'https://app.example.com',
  });
});
