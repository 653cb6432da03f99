import * as z from 'zod/v3';
import { cleanText } from '@/lib/protocol/text-normalization';
import { toMessage } from './message-key';

const PHONE_NUMBER_PATTERN = /^\+?\d{3,15}$/;

/** Removes the formatting that people type and address books add. */
export function normalizePhoneNumber(input: string): string {
  return cleanText(input)
    .replace(/[\s./\p{Pd}]/gu, '')
    .replace(/^(\(?(?:\+|00)\d{1,3}\)?)\(0\)/, '$1')
    .replace(/[()]/g, '')
    .replace(/^00/, '+');
}

/** Checks E.164 syntax only: number-plan validators reject real machine-to-machine SIMs. */
export const simNumberSchema = z.string()
  .transform(normalizePhoneNumber)
  .pipe(z.string().regex(/^\+[1-9]\d{6,14}$/, toMessage('panels.errors.simNumber')));

export const phoneNumberSchema = z.string()
  .transform(normalizePhoneNumber)
  .pipe(z.string().regex(PHONE_NUMBER_PATTERN, toMessage('common.errors.phoneNumber')));

export const optionalPhoneNumberSchema = z.string()
  .transform(normalizePhoneNumber)
  .refine(phoneNumber => phoneNumber === '' || PHONE_NUMBER_PATTERN.test(phoneNumber), toMessage('common.errors.phoneNumber'));
