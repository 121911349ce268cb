import { MINUTE_MS } from '@komadome/core';
import { createTranslator } from '../locales';
import { ConnectionError } from '../services/RequestError';
import { Formatter } from './Formatter';

/** 00:30 on 1 January in Tokyo, when UTC is still in the previous year. */
const NOW = '2026-12-31T15:30:00Z';

test.each([
  ['formatTime', [NOW], '00:30', '00:30'],
  ['formatTime', ['2026-12-31T14:59:00Z'], 'yesterday 23:59', '昨日 23:59'],
  ['formatDate', ['2027-01-31'], '31 Jan', '1月31日'],
  ['formatDate', ['2026-12-01'], '1 Dec 2026', '2026年12月1日'],
  ['formatMonth', ['2027-02'], 'Feb 2027', '2027年2月'],
  [
    'formatTimeRange',
    ['2026-12-31T13:00:00Z', NOW],
    'yesterday 22:00–today 00:30',
    '昨日 22:00〜今日 00:30',
  ],
  [
    'formatDatedTimeRange',
    ['2027-01-31T03:00:00Z', '2027-01-31T05:00:00Z'],
    'Sun 31 Jan 12:00–14:00',
    '1月31日（日） 12:00〜14:00',
  ],
  ['formatDuration', [95 * MINUTE_MS], '1 h 35 min', '1時間35分'],
  ['formatDistance', [996], '1.0 km', '1.0 km'],
  [
    'formatError',
    [new ConnectionError('unreachable')],
    'Connection needed.',
    'インターネット接続が必要です。',
  ],
  [
    'formatError',
    ['code_of_a_newer_server'],
    'Something went wrong. Please try again.',
    'エラーが発生しました。もう一度お試しください。',
  ],
])('%s(%j) gives "%s" and "%s"', (methodName, parameters, ...expectedTexts) => {
  const texts = ['en', 'ja'].map((language) =>
    new Formatter(createTranslator(language).t, language, {
      getTimeMs: () => Date.parse(NOW),
    })
      [methodName](...parameters)
      .replace(/\u00a0/g, ' ')
  );

  expect(texts).toEqual(expectedTexts);
});
