import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { initializeI18n } from '@/lib/i18n/initialize-i18n';
import { authenticator } from './authenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const LEVELS = { none: 0, passcode: 1, biometric: 3 };

function mockFailure(error: string, level: number) {
  authenticateAsync.mockResolvedValue({ success: false, error });
  getEnrolledLevelAsync.mockResolvedValue(level);
}

describe('isAvailable', () => {
  it.each([['none', false], ['passcode', true], ['biometric', true]])('with the security level %s is %s', async (levelName, expectedResult) => {
    getEnrolledLevelAsync.mockResolvedValue(LEVELS[levelName]);

    expect(await authenticator.isAvailable()).toBe(expectedResult);
  });
});

describe('authenticate', () => {
  it('returns success', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    expect(await authenticator.authenticate('Unlock')).toBe('success');
  });

  it('passes a translated cancel label', async () => {
    initializeI18n('de');
    authenticateAsync.mockResolvedValue({ success: true });
    await authenticator.authenticate('Entsperren');

    expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Entsperren', cancelLabel: 'Abbrechen' });
  });

  it.each(['user_cancel', 'system_cancel', 'app_cancel', 'timeout'])('returns cancelled for %s', async (error) => {
    mockFailure(error, LEVELS.biometric);

    expect(await authenticator.authenticate('Unlock')).toBe('cancelled');
  });

  it.each(['passcode_not_set', 'not_enrolled'])('returns unavailable for %s on a phone without a passcode', async (error) => {
    mockFailure(error, LEVELS.none);

    expect(await authenticator.authenticate('Unlock')).toBe('unavailable');
  });

  it.each(['not_enrolled', 'not_available', 'lockout', 'authentication_failed'])('rejects for %s on a phone with a passcode', async (error) => {
    mockFailure(error, LEVELS.passcode);

    await expect(authenticator.authenticate('Unlock')).rejects.toThrow(error);
  });

  it('rejects for an undeclared error, even if no security level is reported', async () => {
    mockFailure('unknown: -1004, User interaction required.', LEVELS.none);

    await expect(authenticator.authenticate('Unlock')).rejects.toThrow('-1004');
  });
});
