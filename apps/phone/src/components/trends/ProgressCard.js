import { hasChanged, MIN_PROGRESS_SESSION_COUNT } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, SPACING } from '../../design-system/index.js';
import { formatChangeHeadline, formatSubject } from '../../utils/formatChanges.js';
import ChangeRow from './ChangeRow.js';
import { changePropType } from './trendPropTypes.js';

const MAX_ROW_COUNT = 3;

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  rows: { marginBottom: -SPACING.sm },
});

function formatHeadline({ basis, missingSessionCount, changes: [change] }, playerName, t) {
  if (!basis) return t('trends:progress.missingSessions', { count: missingSessionCount });
  if (!hasChanged(change)) return t('trends:progress.noChange');
  return formatChangeHeadline(change, { t, rating: change.rating, playerName });
}

/** States the result of loadProgress, which has at least one change. A row calls onOpen(change). */
export default function ProgressCard({
  progress, rangeName, playerName = null, onOpen,
}) {
  const { t } = useTranslation();
  const options = {
    context: progress.sessionFilter,
    period: t(`trends:previousPeriod.${rangeName}`),
    span: t(`trends:progress.span.${rangeName}`),
    sessionCount: MIN_PROGRESS_SESSION_COUNT,
  };
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="overline" color="textMuted">
          {t(`trends:progress.basis.${progress.basis ?? 'none'}`, options)}
        </AppText>
        <AppText variant="subtitle" role="heading">{formatHeadline(progress, playerName, t)}</AppText>
        {!progress.basis && (
          <AppText variant="caption" color="textMuted">{t('trends:progress.requirement', options)}</AppText>
        )}
      </View>
      <View style={styles.rows}>
        {progress.changes.slice(0, MAX_ROW_COUNT).map((change) => (
          <ChangeRow
            key={formatSubject(change, t)}
            change={change}
            onPress={() => onOpen(change)}
          />
        ))}
      </View>
    </Card>
  );
}

ProgressCard.propTypes = {
  progress: PropTypes.shape({
    basis: PropTypes.oneOf(['periods', 'halves']),
    sessionFilter: PropTypes.oneOf(['play', 'drills']).isRequired,
    changes: PropTypes.arrayOf(changePropType).isRequired,
  }).isRequired,
  rangeName: PropTypes.string.isRequired,
  playerName: PropTypes.string,
  onOpen: PropTypes.func.isRequired,
};
