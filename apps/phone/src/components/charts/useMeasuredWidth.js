import { useState } from 'react';

/** Returns [width, onLayout]. width keeps its last value while the view is hidden. */
export function useMeasuredWidth(initialWidth = 0) {
  const [width, setWidth] = useState(initialWidth);
  const measureWidth = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) setWidth(layout.width);
  };
  return [width, measureWidth];
}
