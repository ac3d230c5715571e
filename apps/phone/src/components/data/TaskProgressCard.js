import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import {
  AppText, Button, Card, createThemedStyles, GUTTER, ProgressBar,
} from '../../design-system/index.js';

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderWidth: 1, borderColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
  text: { flex: 1 },
}));

/** Shows a spinner until task reports progress, then a bar and a button that stops it. */
export default function TaskProgressCard({ task, onStop }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  if (task.fraction === null) {
    return (
      <Card style={[styles.card, styles.row]}>
        <ActivityIndicator color={colors.accent} aria-hidden />
        <AppText variant="heading" style={styles.text}>{t('data:progress.waiting')}</AppText>
      </Card>
    );
  }

  const label = t(`data:progress.task.${task.name}`);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="heading">{label}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('data:progress.detail', { percent: Math.round(task.fraction * 100) })}
          </AppText>
        </View>
        <Button variant="link" label={t('data:progress.stop')} onPress={onStop} />
      </View>
      <ProgressBar label={label} fraction={task.fraction} />
    </Card>
  );
}

TaskProgressCard.propTypes = {
  task: PropTypes.shape({
    name: PropTypes.string.isRequired,
    fraction: PropTypes.number,
  }).isRequired,
  onStop: PropTypes.func.isRequired,
};
