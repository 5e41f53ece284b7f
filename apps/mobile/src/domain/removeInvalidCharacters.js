const INVALID_CHARACTER_PATTERN = /^[\0\uD800-\uDFFF]$/;

/**
 * Removes NUL characters and unpaired surrogates, such as half of a truncated emoji. PostgreSQL
 * cannot store them, so the server would reject the whole record.
 */
export default function removeInvalidCharacters(text) {
  return Array.from(text)
    .filter(character => !INVALID_CHARACTER_PATTERN.test(character))
    .join('');
}
