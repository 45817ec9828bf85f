import { toCallUrl, toEmailUrl, toTextMessageUrl, toWebsiteUrl } from './link-urls';

it.each([
  ['(800) 555-0142', 'tel:8005550142'],
  ['+44 (0)20 5550 0142', 'tel:+442055500142'],
  ['206.555.0123 ext. 214', 'tel:2065550123,214'],
  ['2065550123,214', 'tel:2065550123,214'],
  ['1-800-555-HELP', 'tel:18005554357'],
  ['\u202a+1 520 555 0142\u202c', 'tel:+15205550142'],
  ['911', 'tel:911'],
  ['520-555-0142 cell', null],
  ['520-555-0142 / 520-555-0143', null],
  ['*#06#', null],
])('converts the phone number %j to %j', (text, expectedUrl) => {
  expect(toCallUrl(text)).toBe(expectedUrl);
});

it('omits the extension from a text message link', () => {
  expect(toTextMessageUrl('206-555-0123 x214')).toBe('sms:2065550123');
});

it.each([
  ['ana@example.com', 'mailto:ana@example.com'],
  ['bob&linda@example.com', 'mailto:bob%26linda@example.com'],
  ['ana@example.com?bcc=other@example.com', null],
  ['ana@example', null],
])('converts the email address %j to %j', (text, expectedUrl) => {
  expect(toEmailUrl(text)).toBe(expectedUrl);
});

it.each([
  ['example.com', 'https://example.com'],
  ['HTTP://example.com/Rates?site=4', 'http://example.com/Rates?site=4'],
  ['javascript:alert(1)', null],
  ['file:///notes.txt', null],
  ['coachmile://wallet', null],
  ['example.com@other.example', null],
  ['not a site', null],
])('converts the website %j to %j', (text, expectedUrl) => {
  expect(toWebsiteUrl(text)).toBe(expectedUrl);
});
