import { redactPasswords } from './redaction';

it('masks a password inside an echoed command', () => {
  expect(redactPasswords('12341 accepted', ['1234'])).toBe('••••1 accepted');
});

it('masks the longer password when one contains another', () => {
  expect(redactPasswords('Code 123456', ['1234', '123456'])).toBe('Code ••••');
});

it('keeps other numbers while every password is known', () => {
  expect(redactPasswords('Armed 2027', ['1234'])).toBe('Armed 2027');
});

it('masks every run of 4 or more digits while a password is missing', () => {
  expect(redactPasswords('Zone 123, code 98765', [null])).toBe('Zone 123, code ••••');
});
