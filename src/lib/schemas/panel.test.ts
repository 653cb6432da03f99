import { passwordSchema } from './panel';
import { simNumberSchema } from './phone-number';

it.each([
  '+44 7700 900123',
  ' +44 (0) 7700-900123\n',
  '0044 7700 900123',
  '(+44) 7700.900.123',
  '\u202A+44\u00A07700\u2011900123\u202C',
])('normalizes the SIM number %j', (input) => {
  expect(simNumberSchema.parse(input)).toBe('+447700900123');
});

it.each(['', '07700 900123', '+0447700900123', '+44', '+4477009001234567', '+44 7700 CALL'])('rejects the SIM number %j', (input) => {
  expect(simNumberSchema.safeParse(input).success).toBe(false);
});

it('keeps the leading zeros of a password', () => {
  expect(passwordSchema.parse(' 0042 ')).toBe('0042');
});

it.each(['123', '1234567', '12 34', 'abcd'])('rejects the password %j', (input) => {
  expect(passwordSchema.safeParse(input).success).toBe(false);
});
