import { format } from 'node:util';

let messages = [];

beforeEach(() => {
  messages = [];
  ['error', 'warn'].forEach((method) => {
    jest.spyOn(console, method).mockImplementation((...args) => messages.push(format(...args)));
  });
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
