import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import i18next from 'i18next';
import { setLanguagePreference } from '@/lib/services/settings/preference.service';
import { launchApp, openTab, pressButton, pressElement, setAppState } from '../support/app-driver';
import { launchLockedApp } from '../support/app-lock-driver';
import { createPanelFixture } from '../support/panel-fixture';
import { failWrites } from '../support/test-dependencies';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

let fixture;
let dependencies;

beforeEach(async () => {
  fixture = await createPanelFixture();
  ({ dependencies } = fixture);
});

async function chooseLanguage(languageName: string) {
  await openTab('Settings');
  await pressButton(/^Language/);
  await pressElement('radio', languageName);
}

describe('choosing a language', () => {
  it.each([['Español', 'Ajustes'], ['Français', 'Réglages'], ['Deutsch', 'Einstellungen']])('switches to %s without a restart', async (languageName, expectedTitle) => {
    await launchApp(dependencies);
    await chooseLanguage(languageName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('translates the dates on a screen that is already mounted', async () => {
    await fixture.pasteText('System armed', new Date(2026, 11, 24, 18, 5).getTime());
    await launchApp(dependencies);
    await chooseLanguage('Deutsch');
    await openTab('Steuerung');

    expect(screen.getAllByText(/24\. Dez\. 2026, 18:05/)[0]).toBeOnTheScreen();
  });

  it('applies it before the splash screen hides at the next launch', async () => {
    setLanguagePreference(dependencies, 'fr');
    let firstVisibleLanguage;
    hideSplashScreen.mockImplementationOnce(() => {
      firstVisibleLanguage = i18next.language;
    });
    await launchApp(dependencies);

    expect(firstVisibleLanguage).toBe('fr');
  });

  it('translates the authentication prompt', async () => {
    setLanguagePreference(dependencies, 'es');
    const authenticate = jest.spyOn(dependencies.authenticator, 'authenticate');
    await launchLockedApp(dependencies);

    expect(authenticate).toHaveBeenCalledWith('Desbloquear Nightlatch');
  });

  it('keeps the language and shows a notice when the write fails', async () => {
    await launchApp(dependencies);
    failWrites(dependencies.database, 'UPDATE', 'preferences');
    await chooseLanguage('Deutsch');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
  });
});

describe('the settings of the phone', () => {
  it('decide the language by default', async () => {
    dependencies.deviceLocale.getLanguageCodes = () => ['de'];
    await launchApp(dependencies);

    expect(screen.getByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  it('change the language at resume', async () => {
    await launchApp(dependencies);
    dependencies.deviceLocale.getLanguageCodes = () => ['fr'];
    await setAppState('active');

    expect(screen.getByRole('tab', { name: 'Réglages' })).toBeOnTheScreen();
  });

  it('change the clock to 12 hours at resume', async () => {
    await fixture.pasteText('Relay 2 on');
    await launchApp(dependencies);
    dependencies.deviceLocale.uses24HourClock = () => false;
    await setAppState('active');

    expect(screen.getByText('On · 8:14 AM')).toBeOnTheScreen();
  });

  it('decide the language when the database fails to open', async () => {
    dependencies.deviceLocale.getLanguageCodes = () => ['es'];
    await launchApp(dependencies, () => Promise.reject(new Error('disk I/O error')));

    expect(screen.getByRole('heading', { name: 'No se han podido abrir tus datos' })).toBeOnTheScreen();
  });
});
