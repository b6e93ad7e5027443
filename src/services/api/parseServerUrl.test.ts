import { parseServerUrl } from './parseServerUrl';

test.each([
  [' Tagdeck.Example.com ', 'https://tagdeck.example.com'],
  ['HTTPS://example.com:8443/Tagdeck/', 'https://example.com:8443/Tagdeck'],
  ['[::1]:8000', 'https://[::1]:8000'],
])('%j is %s', (text, expected) => {
  expect(parseServerUrl(text, false)).toBe(expected);
});

test.each(['', 'ftp://example.com', 'user@example.com', 'example.com?a=1', 'two words'])(
  '%j is refused',
  (text) => expect(() => parseServerUrl(text, true)).toThrow('not a server URL'),
);

test('http is accepted only where the entry point allows it', () => {
  expect(parseServerUrl('http://127.0.0.1:8000', true)).toBe('http://127.0.0.1:8000');
  expect(() => parseServerUrl('HTTP://127.0.0.1:8000', false)).toThrow('scheme must be https');
});
