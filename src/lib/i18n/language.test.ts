import { resolveLanguage } from './language';

describe('resolveLanguage', () => {
  it('prefers the chosen language to that of the phone', () => {
    expect(resolveLanguage('fr', ['de'])).toBe('fr');
  });

  it('uses the first language of the phone that has a translation', () => {
    expect(resolveLanguage('system', ['ca', 'es', 'en'])).toBe('es');
  });

  it('falls back to English', () => {
    expect(resolveLanguage('system', ['ja'])).toBe('en');
  });
});
