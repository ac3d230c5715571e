import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { Card, Figure } from '../../design-system/index.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0 },
  thirdWidth: { width: '33.3%' },
  halfWidth: { minWidth: '50%' },
});

/** A card of figures, three to a row, or up to two with large text. */
export default function FigureGrid({ figures }) {
  const cellStyle = useIsLargeText() ? styles.halfWidth : styles.thirdWidth;
  return (
    <Card style={styles.grid}>
      {figures.map(({ label, value, unit }) => (
        <Figure key={label} label={label} value={value} unit={unit} style={cellStyle} />
      ))}
    </Card>
  );
}

FigureGrid.propTypes = {
  figures: PropTypes.arrayOf(PropTypes.shape({ label: PropTypes.string.isRequired })).isRequired,
};
