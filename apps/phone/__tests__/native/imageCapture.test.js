import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { imageCapture } from '../../src/native/imageCapture.js';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it.each([
  ['ios', { width: 360, height: 640 }],
  ['android', { width: 1080, height: 1920 }],
])('requests 1080 by 1920 pixels on a 3x %s screen as %o', async (platform, expectedSize) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await imageCapture.captureView({}, { width: 1080, height: 1920 });

  expect(captureRef.mock.lastCall[1]).toMatchObject(expectedSize);
});
