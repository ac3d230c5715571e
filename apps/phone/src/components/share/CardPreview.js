import PropTypes from 'prop-types';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../design-system/index.js';
import { CARD_SIZES, toPoints } from './cardLayout.js';

/** Combined height in points of the system bars, the header and the controls under the card. */
const RESERVED_HEIGHT = 410;
const MIN_HEIGHT = 240;

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  scaled: { position: 'absolute', transformOrigin: 'top left' },
}));

/** Lays out children at the image's size in the view of captureRef, and shows it scaled to fit. */
export default function CardPreview({ sizeName, captureRef, children }) {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const width = toPoints(CARD_SIZES[sizeName].width);
  const height = toPoints(CARD_SIZES[sizeName].height);
  const scale = Math.min(
    (windowSize.width - 2 * SPACING.md) / width,
    Math.max(MIN_HEIGHT, windowSize.height - RESERVED_HEIGHT) / height,
  );
  return (
    <View style={[styles.frame, { width: width * scale, height: height * scale }]}>
      <View style={[styles.scaled, { transform: [{ scale }] }]}>
        <View ref={captureRef} accessible collapsable={false} style={{ width, height }}>
          {children}
        </View>
      </View>
    </View>
  );
}

CardPreview.propTypes = {
  sizeName: PropTypes.oneOf(Object.keys(CARD_SIZES)).isRequired,
  captureRef: PropTypes.shape({}).isRequired,
  children: PropTypes.node.isRequired,
};
