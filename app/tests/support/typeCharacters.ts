/** Returns a field's value after text is typed one character at a time, with formatInput applied after each. */
export function typeCharacters(text, formatInput) {
  return [...text].reduce(
    (value, character) => formatInput(value + character),
    ''
  );
}
