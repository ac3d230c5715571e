import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakePhoneServices } from '../../../dev/phoneServices.fake.js';
import PrivacyApp from '../PrivacyApp.js';

const INSETS = {
  top: 24, right: 0, bottom: 24, left: 0,
};

it('shows how health data is used, without Pro or a database', async () => {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <PrivacyApp services={createFakePhoneServices()} />
    </SafeAreaInsetsContext>,
  );

  expect(await screen.findByText(/Health Connect/, {}, { timeout: 10000 })).toBeOnTheScreen();
});
