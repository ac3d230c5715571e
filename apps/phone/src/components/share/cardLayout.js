import { PixelRatio } from 'react-native';

/** Image sizes in pixels. Story viewers draw their controls over the top and bottom 250. */
export const CARD_SIZES = {
  post: { width: 1080, height: 1350, verticalPadding: 68 },
  story: { width: 1080, height: 1920, verticalPadding: 250 },
};

/**
 * Converts a length in image pixels to points. The card is laid out with one screen pixel per
 * image pixel, so that a capture is sharp and has the same layout on every phone.
 */
export function toPoints(pixelCount) {
  return pixelCount / PixelRatio.get();
}
