import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakePhoneServices } from '../../../dev/phoneServices.fake.js';
import PrivacyApp from '../PrivacyApp.js';

const INSETS = {
  top: 24, right: 0, bottom: 24, left: 0,
};

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', /Apple Health/, /Health Connect/], ['android', /Health Connect/, /Apple Health/],
])('names only the health store of %s, without Pro or a database', async (platform, expectedName, otherName) => {
  jest.replaceProperty(Platform, 'OS', platform);

  render(
    <SafeAreaInsetsContext value={INSETS}>
      <PrivacyApp services={createFakePhoneServices()} />
    </SafeAreaInsetsContext>,
  );

  expect(await screen.findByText(expectedName, {}, { timeout: 10000 })).toBeOnTheScreen();
  expect(screen.queryByText(otherName)).toBeNull();
});
