import { PHONE_MESSAGES } from '../../../../test/factories/androidMessages.js';
import { TinlessBuildSettings } from '../support/nativeModules.js';
import { getServerUrl } from '../../src/native/buildSettings.js';

function setBuildSettings(overrides) {
  const constants = { ...PHONE_MESSAGES.buildSettings, ...overrides };
  TinlessBuildSettings.getConstants.mockReturnValue(constants);
}

it('returns the configured address without its trailing slash', () => {
  setBuildSettings({ serverUrl: 'https://example.com/tinless/' });

  expect(getServerUrl()).toBe('https://example.com/tinless');
});

it.each(['', 'http://example.com', 'https://', 'example.com'])('refuses "%s" in a release build', (serverUrl) => {
  setBuildSettings({ serverUrl });

  expect(getServerUrl).toThrow(`must be an https:// URL in a release build, received "${serverUrl}"`);
});

it('defaults to the development server in a debug build', () => {
  setBuildSettings({ serverUrl: '', isDebugBuild: true });

  expect(getServerUrl()).toBe('http://localhost:3000');
});

it('accepts HTTP in a debug build', () => {
  setBuildSettings({ serverUrl: 'http://laptop.test:3000', isDebugBuild: true });

  expect(getServerUrl()).toBe('http://laptop.test:3000');
});
