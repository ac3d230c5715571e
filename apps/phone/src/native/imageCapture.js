import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const imageCapture = {
  /**
   * Resolves to a PNG of width by height pixels. It is a data URI because view-shot may write a
   * file to Android's external cache, which the share sheet's FileProvider does not cover.
   */
  captureView(viewRef, { width, height }) {
    // view-shot reads the size as points on iOS and as pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(viewRef, {
      format: 'png', result: 'data-uri', width: width / pixelsPerUnit, height: height / pixelsPerUnit,
    });
  },
};
