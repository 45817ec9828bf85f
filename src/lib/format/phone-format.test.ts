import { formatPhone } from './phone-format';

it.each([
  ['5205550142', '(520) 555-0142'],
  ['520.555.0142', '520.555.0142'],
  ['0855501234', '0855501234'],
])('formats %j as %j', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});
