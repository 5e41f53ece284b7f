/** Fails any test that logs a warning or an error. */

import { format } from 'util';

let messages = [];

beforeEach(() => {
  messages = [];
  ['warn', 'error'].forEach(method => {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  });
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
