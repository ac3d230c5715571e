import { useNavigation } from '@react-navigation/native';
import { isConfidentSwing, summarizeShots } from '@tinless/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, SPACING } from '../../../design-system/index.js';
import { sessionPropType, swingsPropType } from '../propTypes.js';
import GradeLegend from './GradeLegend.js';
import ShotRow from './ShotRow.js';

const styles = StyleSheet.create({ rows: { marginVertical: -SPACING.xs } });

export default function ShotBreakdownCard({ session, swings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shots = useMemo(() => summarizeShots(swings), [swings]);
  const unclearCount = swings.filter((swing) => !isConfidentSwing(swing)).length;
  const openShot = (shotType) => navigation.navigate('ShotDetail', { sessionId: session.id, shotType });
  return (
    <Card title={t('session:shots.title')} accessory={shots.length > 0 && t('session:shots.columns')}>
      <View style={styles.rows}>
        {shots.map((shot) => (
          <ShotRow
            key={shot.shotType}
            shot={shot}
            maxSwingCount={shots[0].swingCount}
            onPress={() => openShot(shot.shotType)}
          />
        ))}
      </View>
      <GradeLegend counts={session} />
      <AppText variant="caption" color="textMuted">
        {t('session:shots.estimate')}
        {unclearCount > 0 && ` ${t('session:shots.unclear', { count: unclearCount })}`}
      </AppText>
    </Card>
  );
}

ShotBreakdownCard.propTypes = {
  session: sessionPropType.isRequired,
  swings: swingsPropType.isRequired,
};
