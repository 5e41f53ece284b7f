import { parseCode, parseEmail } from '../../src/domain/signInInput';

it.each([' Mina@Example.COM\n', 'ｍｉｎａ＠example.com'])('normalizes the email %j', text => {
  expect(parseEmail(text)).toBe('mina@example.com');
});

it.each(['', 'mina', 'mina@example', 'mi na@example.com', `${'a'.repeat(250)}@example.com`])(
  'refuses an invalid email (%#)',
  text => {
    expect(parseEmail(text)).toBeNull();
  },
);

it.each(['012 345', '012-345', '０１２３４５', '012345 is your code. It lasts 10 minutes.'])(
  'reads the code in %j',
  text => {
    expect(parseCode(text)).toBe('012345');
  },
);

it.each([
  ['1111112', '2'],
  ['111111654321', '654321'],
])('starts a new code when a complete one becomes %j', (text, expectedCode) => {
  expect(parseCode(text, '111111')).toBe(expectedCode);
});
