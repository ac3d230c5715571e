import { SCORE_COMPONENTS } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, SPACING } from '../../../design-system/index.js';
import { formatNumber } from '../../../utils/formatNumbers.js';
import MeterRow from '../../common/MeterRow.js';
import { swingSummaryPropType } from '../propTypes.js';

const styles = StyleSheet.create({ component: { gap: SPACING.xs } });

export default function ScoreComponentsCard({ summary }) {
  const { t } = useTranslation();
  return (
    <Card title={t('session:shot.components')} accessory={t('session:shot.componentScale')}>
      {SCORE_COMPONENTS.map((component) => (
        <View key={component} style={styles.component}>
          <MeterRow
            label={t(`terms:component.${component}`)}
            value={formatNumber(summary[component])}
            fraction={summary[component] / 100}
          />
          <AppText variant="caption" color="textMuted">
            {t(`session:shot.componentHint.${component}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

ScoreComponentsCard.propTypes = { summary: swingSummaryPropType.isRequired };
