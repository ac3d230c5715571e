import { useNavigation } from '@react-navigation/native';
import { createSwingPattern, formatShotName, groupByStroke } from '@tinless/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, SelectChip } from '../../../design-system/index.js';
import { sessionPropType, swingsPropType } from '../propTypes.js';
import SwingPanel from './SwingPanel.js';

/** The swing picture of one shot and side among swings, initially the most played. */
export default function SwingPathCard({ session, swings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: sessionId, skillLevel } = session;
  const patterns = useMemo(
    () => groupByStroke(swings).flatMap((stroke) => createSwingPattern(stroke, skillLevel) ?? []),
    [swings, skillLevel],
  );
  const [patternIndex, setPatternIndex] = useState(0);
  if (patterns.length === 0) return null;

  const { shotType, strokeSide } = patterns[patternIndex];
  const options = patterns.map((pattern, value) => ({ value, label: formatShotName(pattern, t) }));
  const shotPicker = options.length > 1
    ? <SelectChip label={t('session:shot.title')} options={options} value={patternIndex} onChange={setPatternIndex} />
    : options[0].label;
  return (
    <Card title={t('session:swing.title')} accessory={shotPicker}>
      <SwingPanel session={session} pattern={patterns[patternIndex]} />
      <Button
        variant="secondary"
        label={t('session:swing.openShot')}
        onPress={() => navigation.navigate('ShotDetail', { sessionId, shotType, strokeSide })}
      />
    </Card>
  );
}

SwingPathCard.propTypes = {
  session: sessionPropType.isRequired,
  swings: swingsPropType.isRequired,
};
