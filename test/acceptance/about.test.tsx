import { screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createTestServices } from '../helpers/createTestContext';
import { launchApp, renderApp } from '../helpers/renderApp';
import { openTab, pressButton } from '../helpers/userActions';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3', extra: {} } }));

afterEach(() => {
  Platform.OS = 'ios';
  Constants.expoConfig.extra = {};
});

async function openAboutScreen(services = createTestServices()) {
  await renderApp({}, services);
  await openTab('Settings');
  await pressButton(/^About/);
  await screen.findByText('Version 1.2.3');
  return services;
}

it.each([
  ['ios', /backup may include Areole’s data/],
  ['android', /cloud backup does not include Areole’s data/],
])('describes the system backup on %s', async (platform, expectedText) => {
  await renderApp();
  await openTab('Settings');
  Platform.OS = platform;

  await pressButton(/^About/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens the configured privacy policy', async () => {
  Constants.expoConfig.extra = { privacyPolicyUrl: 'https://example.com/privacy' };
  const { systemUi } = await openAboutScreen();

  await pressButton('Privacy policy');

  await waitFor(() => expect(systemUi.openedUrls).toEqual(['https://example.com/privacy']));
});

describe('error log', () => {
  it('is empty after an offline launch', async () => {
    const services = createTestServices();
    services.billing.mode = 'unreachable';

    await openAboutScreen(services);

    expect(screen.getByText('No errors recorded')).toBeOnTheScreen();
  });

  it('shares the error of a failed command', async () => {
    const { billing, errorLogFile, sharing } = (await renderApp()).services;
    billing.mode = 'unreachable';
    await openTab('Settings');
    await pressButton('Restore purchase');
    await pressButton(/^About/);

    await pressButton(/^Share error log, 1 error/);

    await waitFor(() => expect(sharing.sharedUris).toEqual([errorLogFile.uri]));
    expect(errorLogFile.readText()).toMatch(/Areole 1\.2\.3.*\nAppError, storeUnreachable/);
  });

  it('can be shared when the database does not open', async () => {
    const services = createTestServices();
    services.openSqlConnection = () => Promise.reject(new Error('unable to open database file'));
    await launchApp(services);

    await pressButton('Share error log');

    await waitFor(() => expect(services.sharing.sharedUris).toHaveLength(1));
    expect(services.errorLogFile.readText()).toContain('unable to open database file');
  });
});
