import { SegmentedMessage } from 'sms-segments-calculator';

const ENCODINGS = {
  'GSM-7': { bitsPerUnit: 7, limit: 160 },
  'UCS-2': { bitsPerUnit: 16, limit: 70 },
};

/** Replaces a password that is not at hand, so that a measurement is an upper bound. */
export const LONGEST_PASSWORD = '000000';

export type SmsMeasurement = {
  encoding: keyof typeof ENCODINGS;
  /** Septets in GSM-7, UTF-16 code units in UCS-2. */
  length: number;
  /** The greatest `length` of one SMS. */
  limit: number;
};

export function measureSms(text: string): SmsMeasurement {
  const { encodingName: encoding, messageSize } = new SegmentedMessage(text);
  const { bitsPerUnit, limit } = ENCODINGS[encoding];
  return { encoding, length: messageSize / bitsPerUnit, limit };
}

export function fitsInOneSms(text: string): boolean {
  // Measuring is slow, and the encoding matters only between the two limits.
  if (text.length <= ENCODINGS['UCS-2'].limit) {
    return true;
  }
  if (text.length > ENCODINGS['GSM-7'].limit) {
    return false;
  }
  const { length, limit } = measureSms(text);
  return length <= limit;
}
