import { parseNote } from '../../src/domain/sessionNote';

it.each([
  ['a NUL character', 'New\0 grip \0'],
  ['half of an emoji', 'New grip \uD83D'],
])('removes %s, which the server would reject', (_, text) => {
  expect(parseNote(text)).toEqual({ note: 'New grip', length: 8, isValid: true });
});

it('keeps line breaks, Hangul and joined emoji', () => {
  expect(parseNote('느린 그린\n🏌️‍♀️').note).toBe('느린 그린\n🏌️‍♀️');
});
