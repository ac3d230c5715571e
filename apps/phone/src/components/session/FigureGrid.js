import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { Card, Figure } from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0 },
  outerCell: { width: '31.5%' },
  middleCell: { width: '36.5%' },
  largeTextCell: { width: '50%', minWidth: 156 },
});

/** A card of figures, three to a row, or up to two with large text. */
export default function FigureGrid({ figures }) {
  const isLargeText = useIsLargeText();
  const getCellStyle = (index) => {
    if (isLargeText) return styles.largeTextCell;
    return index % 3 === 1 ? styles.middleCell : styles.outerCell;
  };
  return (
    <Card style={styles.grid}>
      {figures.map(({ label, value, unit }, index) => (
        <Figure key={label} label={label} value={value} unit={unit} style={getCellStyle(index)} />
      ))}
    </Card>
  );
}

FigureGrid.propTypes = {
  figures: PropTypes.arrayOf(PropTypes.shape({ label: PropTypes.string.isRequired })).isRequired,
};
