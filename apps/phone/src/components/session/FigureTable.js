import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText, createThemedStyles, SPACING, SplitRow,
} from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flexDirection: 'row', alignItems: 'center' },
  header: { justifyContent: 'flex-end', paddingBottom: SPACING.sm },
  row: {
    gap: SPACING.xs, paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border,
  },
  label: { flex: 1 },
  cell: { width: '29%' },
}));

/**
 * Each of rows has a label, one formatted value for each of columnLabels, and an optional footer.
 * With large text, each value has its own line beside its column's label.
 */
export default function FigureTable({ columnLabels, rows }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const describeRow = ({ label, values }) => t('labelledValue', {
    label, value: columnLabels.map((column, index) => `${column} ${values[index]}`).join(', '),
  });
  const renderValue = (column, value) => (isStacked ? (
    <SplitRow key={column}>
      <AppText variant="caption" color="textMuted">{column}</AppText>
      <AppText variant="figureSmall">{value}</AppText>
    </SplitRow>
  ) : <AppText key={column} variant="figureSmall" align="right" style={styles.cell}>{value}</AppText>);

  return (
    <View>
      {!isStacked && (
        <View aria-hidden style={[styles.columns, styles.header]}>
          {columnLabels.map((column) => (
            <AppText key={column} variant="caption" color="textMuted" align="right" numberOfLines={1} adjustsFontSizeToFit style={styles.cell}>
              {column}
            </AppText>
          ))}
        </View>
      )}
      {rows.map((row) => (
        <View key={row.label} style={styles.row}>
          <View accessible aria-label={describeRow(row)} style={!isStacked && styles.columns}>
            <AppText style={!isStacked && styles.label}>{row.label}</AppText>
            {columnLabels.map((column, index) => renderValue(column, row.values[index]))}
          </View>
          {row.footer}
        </View>
      ))}
    </View>
  );
}

FigureTable.propTypes = {
  columnLabels: PropTypes.arrayOf(PropTypes.string).isRequired,
  rows: PropTypes.arrayOf(PropTypes.shape({
    label: PropTypes.string.isRequired,
    values: PropTypes.arrayOf(PropTypes.string).isRequired,
    footer: PropTypes.node,
  })).isRequired,
};
