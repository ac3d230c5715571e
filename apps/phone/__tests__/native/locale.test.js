import { getDeviceLocale } from '../../src/native/locale.js';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'US',
  getLocales: () => [{ languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB' }],
  uses24HourClock: () => true,
}));

it('combines the first language with the region and clock settings', () => {
  expect(getDeviceLocale()).toEqual({ languageTag: 'en-US', is24Hour: true });
});
