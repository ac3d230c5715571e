import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Button, Card, GUTTER, IconButton, SPACING, SplitRow,
} from '../../../design-system/index.js';
import { useEditableSetting } from '../../../hooks/useEditableSetting.js';
import { useSpeedFormat } from '../../../hooks/useSpeedFormat.js';
import { sessionPropType, swingsPropType, timeAxisPropType } from '../propTypes.js';
import SpeedChart from './SpeedChart.js';

const styles = StyleSheet.create({
  footer: { flexWrap: 'nowrap' },
  caption: { flexShrink: 1 },
  explainButton: { margin: -GUTTER },
  dismissButton: { justifyContent: 'flex-start', marginTop: -SPACING.xs, marginBottom: -GUTTER },
});

/** The speed chart. Its explanation is initially open unless hasReadSpeedExplanation is set. */
export default function SpeedCard({ session, swings, timeAxis }) {
  const { t } = useTranslation();
  const { formatSpeed, speedUnitLabel } = useSpeedFormat();
  const [hasReadExplanation, setHasReadExplanation] = useEditableSetting('hasReadSpeedExplanation');
  const [isExplaining, setIsExplaining] = useState(!hasReadExplanation);
  const speeds = {
    average: formatSpeed(session.avgSpeed),
    fastest: formatSpeed(session.maxSpeed),
    unit: speedUnitLabel,
  };

  const dismissExplanation = () => {
    setIsExplaining(false);
    setHasReadExplanation(true);
  };

  return (
    <Card title={t('session:figure.speed')} accessory={speedUnitLabel}>
      <SpeedChart swings={swings} timeAxis={timeAxis} summary={t('session:speed.summary', speeds)} />
      <SplitRow style={styles.footer}>
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          {t('session:speed.caption', speeds)}
        </AppText>
        {!isExplaining && (
          <View style={styles.explainButton}>
            <IconButton
              icon="information-circle-outline"
              color="textMuted"
              label={t('session:speed.explain')}
              onPress={() => setIsExplaining(true)}
            />
          </View>
        )}
      </SplitRow>
      {isExplaining && (
        <View>
          <AppText variant="caption">{t('session:speed.explanation')}</AppText>
          <Button
            variant="link"
            label={t('session:speed.dismiss')}
            onPress={dismissExplanation}
            style={styles.dismissButton}
          />
        </View>
      )}
    </Card>
  );
}

SpeedCard.propTypes = {
  session: sessionPropType.isRequired,
  swings: swingsPropType.isRequired,
  timeAxis: timeAxisPropType.isRequired,
};
