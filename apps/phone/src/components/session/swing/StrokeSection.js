import { getPeriodSwing } from '@tinless/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card, Chip, QueryContent, SectionHeading, SPACING,
} from '../../../design-system/index.js';
import { sessionPropType, swingsPropType } from '../propTypes.js';
import TopSwingsCard from './TopSwingsCard.js';
import LastMonthCard from './LastMonthCard.js';
import SwingPanel from './SwingPanel.js';
import { patternPropType } from './swingPropTypes.js';
import { useMonthChanges } from './useMonthChanges.js';

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

/** The picture of pattern, with a choice of overlay. swings are those of its shot and side. */
export default function StrokeSection({ session, pattern, swings }) {
  const { t } = useTranslation();
  const [selectedOverlay, setSelectedOverlay] = useState(null);
  const monthQuery = useMonthChanges(session, { ...pattern, swings });
  const overlays = pattern.topSwing ? ['top', 'lastMonth'] : ['lastMonth'];
  const overlay = overlays.find((name) => name === selectedOverlay);
  const swingByOverlay = {
    top: pattern.topSwing,
    lastMonth: monthQuery.data && getPeriodSwing(monthQuery.data, 'earlier'),
  };
  return (
    <>
      <Card>
        <SwingPanel session={session} pattern={pattern} overlaySwing={swingByOverlay[overlay]} />
      </Card>
      <View>
        <SectionHeading>{t('session:overlay.title')}</SectionHeading>
        <View style={styles.chips}>
          {overlays.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              aria-checked={name === overlay}
              label={t(`session:overlay.${name}`)}
              isSelected={name === overlay}
              onPress={() => setSelectedOverlay(name === overlay ? null : name)}
            />
          ))}
        </View>
      </View>
      {overlay === 'top' && <TopSwingsCard pattern={pattern} />}
      {overlay === 'lastMonth' && (
        <QueryContent query={monthQuery} skeletonHeights={[220]}>
          {(changes) => <LastMonthCard session={session} changes={changes} />}
        </QueryContent>
      )}
    </>
  );
}

StrokeSection.propTypes = {
  session: sessionPropType.isRequired,
  pattern: patternPropType.isRequired,
  swings: swingsPropType.isRequired,
};
