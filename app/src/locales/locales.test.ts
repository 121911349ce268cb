import { ERRORS } from '@komadome/core';
import { MESSAGE_GROUPS } from '.';

const JAPANESE_PATTERN = /[\u3040-\u30ff\u4e00-\u9fff]/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`)
  );
}

/** Maps each key to the sorted names of its variables. */
function describeMessages(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+}}/g))].sort(),
    ])
  );
}

describe.each(Object.entries(MESSAGE_GROUPS))(
  '%s messages',
  (_group, { en, ja }) => {
    test('have the same keys and variables in both languages', () => {
      expect(describeMessages(ja)).toEqual(describeMessages(en));
    });

    test('are not empty and use no variable named count, which needs Intl.PluralRules', () => {
      expect(
        flattenMessages({ en, ja }).filter(
          ([, text]) => text === '' || text.includes('{{count}}')
        )
      ).toEqual([]);
    });
  }
);

test('every error code has English and Japanese text', () => {
  expect(
    Object.entries(ERRORS).filter(
      ([, { en, ja }]) =>
        !en || JAPANESE_PATTERN.test(en) || !JAPANESE_PATTERN.test(ja)
    )
  ).toEqual([]);
});
