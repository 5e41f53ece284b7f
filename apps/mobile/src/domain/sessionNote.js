/** The rules of a session's note. */

import removeInvalidCharacters from './removeInvalidCharacters';

export const MAX_NOTE_LENGTH = 500;

/** Returns the note to store, and its length in code points, which is how the server counts. */
export function parseNote(text) {
  const note = removeInvalidCharacters(text).trim();
  const { length } = Array.from(note);
  return { note, length, isValid: length <= MAX_NOTE_LENGTH };
}
