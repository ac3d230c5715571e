import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDataTask } from '../../context/DataTaskContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import {
  AppText, Button, Card, createThemedStyles, GUTTER, ProgressBar,
} from '../../design-system/index.js';

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderWidth: 1, borderColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
  text: { flex: 1 },
}));

/** Shows the running task's progress with a Stop button, or a spinner between its steps. */
export default function TaskProgressCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { progress, stopTask } = useDataTask();

  if (progress === null) {
    return (
      <Card style={[styles.card, styles.row]}>
        <ActivityIndicator color={colors.accent} aria-hidden />
        <AppText variant="heading" style={styles.text}>{t('data:progress.waiting')}</AppText>
      </Card>
    );
  }

  const label = t(`data:progress.step.${progress.stepName}`);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="heading">{label}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('data:progress.detail', { percent: progress.percent })}
          </AppText>
        </View>
        <Button variant="link" label={t('data:progress.stop')} onPress={stopTask} />
      </View>
      <ProgressBar label={label} fraction={progress.percent / 100} />
    </Card>
  );
}
