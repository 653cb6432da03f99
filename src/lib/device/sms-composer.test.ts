import { sendSMSAsync } from 'expo-sms';
import { smsComposer } from './sms-composer';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));

it.each(['sent', 'cancelled', 'unknown'])('resolves to the native result "%s"', async (result) => {
  sendSMSAsync.mockResolvedValue({ result });

  expect(await smsComposer.send('+447700900123', '12341')).toBe(result);
});

it('rejects when the native composer rejects', async () => {
  sendSMSAsync.mockRejectedValue(new Error('No messaging application available'));

  await expect(smsComposer.send('+447700900123', '12341')).rejects.toThrow('No messaging application available');
});
