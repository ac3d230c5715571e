import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { joinWithDots } from '../../utils/formatSessions.js';
import { toPoints } from './cardLayout.js';
import CardText from './CardText.js';

/** Each size fits maxLength characters in the space that a post with two lines of names leaves. */
const TEXT_SIZES = [
  { maxLength: 120, variant: 'shortNote', maxLineCount: 5 },
  { maxLength: 260, variant: 'mediumNote', maxLineCount: 7 },
  { maxLength: Infinity, variant: 'longNote', maxLineCount: 11 },
];

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    justifyContent: 'center',
    marginTop: toPoints(28),
    paddingHorizontal: toPoints(40),
    borderRadius: toPoints(36),
    backgroundColor: 'rgba(255, 255, 255, 0.07)',
  },
});

/** Shows note as one paragraph, in the largest text size that fits its length. */
export default function CardNote({ note }) {
  const paragraph = joinWithDots(note.split('\n').map((line) => line.trim()));
  const { variant, maxLineCount } = TEXT_SIZES.find((size) => paragraph.length <= size.maxLength);
  return (
    <View style={styles.panel}>
      <CardText variant={variant} maxLineCount={maxLineCount}>{paragraph}</CardText>
    </View>
  );
}

CardNote.propTypes = { note: PropTypes.string.isRequired };
