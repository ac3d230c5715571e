import { useState } from 'react';

/** Returns [width, onLayout]. width is 0 until the first layout, and is kept while hidden. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  const measureWidth = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) setWidth(layout.width);
  };
  return [width, measureWidth];
}
