import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, createThemedStyles, SPACING } from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingBottom: SPACING.sm,
  },
  divided: { paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
  label: { width: '44%' },
  stackedLabel: { width: '100%' },
  cell: { flexGrow: 1, flexBasis: '25%' },
}));

/** Each of rows has a label and one formatted value for each of columnLabels. */
export default function FigureTable({ columnLabels, rows }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const labelStyle = isStacked ? styles.stackedLabel : styles.label;
  const align = isStacked ? 'left' : 'right';
  const describeRow = ({ label, values }) => t('labelledValue', {
    label, value: columnLabels.map((column, index) => `${column} ${values[index]}`).join(', '),
  });
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={labelStyle} />
        {columnLabels.map((column) => (
          <AppText key={column} variant="caption" color="textMuted" align={align} style={styles.cell}>
            {column}
          </AppText>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          aria-label={describeRow(row)}
          style={[styles.row, styles.divided]}
        >
          <AppText style={labelStyle}>{row.label}</AppText>
          {columnLabels.map((column, index) => (
            <AppText key={column} variant="figureSmall" align={align} style={styles.cell}>
              {row.values[index]}
            </AppText>
          ))}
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
  })).isRequired,
};
