import { formatTip } from '@tinless/core';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSettings } from '../../context/SettingsContext.js';
import {
  Button, GUTTER, SPACING, SplitRow, TipCard,
} from '../../design-system/index.js';
import WorkOnThisButton from '../focus/WorkOnThisButton.js';
import { sessionPropType } from './propTypes.js';

const styles = StyleSheet.create({ actions: { marginTop: -SPACING.sm, marginBottom: -GUTTER } });

/** The first of tips, formatted in the current units, with the others behind a toggle. */
export default function TipList({ session, tips }) {
  const { t } = useTranslation();
  const { speedUnit } = useSettings();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTips = isExpanded ? tips : tips.slice(0, 1);
  const toggle = tips.length > 1 && (
    <Button
      variant="link"
      label={isExpanded ? t('session:tips.showFewer') : t('session:tips.showMore', { count: tips.length - 1 })}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return visibleTips.map((tip, index) => {
    const { title, body } = formatTip(tip, { t, speedUnit });
    return (
      <TipCard key={tip.shotType} title={title} body={body}>
        <SplitRow style={styles.actions}>
          <WorkOnThisButton tip={tip} session={session} />
          {index === visibleTips.length - 1 && toggle}
        </SplitRow>
      </TipCard>
    );
  });
}

TipList.propTypes = {
  session: sessionPropType.isRequired,
  tips: PropTypes.arrayOf(PropTypes.shape({ shotType: PropTypes.string.isRequired })).isRequired,
};
