import { typeCharacters } from '../../../../tests/support/typeCharacters';
import { formatBirthDateInput, formatPhoneInput } from './inputFormats';

test.each([
  '09012345678',
  '090-1234-5678',
  ' 090 1234 5678 ',
  '０９０ー１２３４ー５６７８',
  '090(1234)5678',
  '+819012345678',
  '+81 90-1234-5678',
  '+81 090 1234 5678',
  '+81 (0)90 1234 5678',
  '+81 (90) 1234-5678',
  '\u202a+81 90-1234-5678\u202c',
])('formatPhoneInput gives 090-1234-5678 for %j, typed or pasted', (input) => {
  expect(formatPhoneInput(input)).toBe('090-1234-5678');
  expect(typeCharacters(input, formatPhoneInput)).toBe('090-1234-5678');
});

test('formatPhoneInput lets Backspace pass a hyphen', () => {
  expect(formatPhoneInput('090-')).toBe('090');
});

test.each([
  ['19900401', '1990/04/01'],
  ['1990-04-01', '1990/04/01'],
  ['１９９０／０４／０１', '1990/04/01'],
  ['1990/4/1', '1990/04/1'],
  ['1990/1/11', '1990/01/11'],
  ['1990/11/1', '1990/11/1'],
  ['1990年4月15日', '1990/04/15'],
])(
  'formatBirthDateInput turns %j into %j, typed or pasted',
  (input, expected) => {
    expect(formatBirthDateInput(input)).toBe(expected);
    expect(typeCharacters(input, formatBirthDateInput)).toBe(expected);
  }
);
