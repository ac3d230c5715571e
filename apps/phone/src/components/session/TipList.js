import { formatTip } from '@tinless/core';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSettings } from '../../context/SettingsContext.js';
import {
  Button, GUTTER, SPACING, TipCard,
} from '../../design-system/index.js';

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginTop: -SPACING.sm, marginBottom: -GUTTER },
});

/** A tip from a later release can have an unknown code. It keeps the text stored with it. */
function getTipText(tip, { t, i18n, speedUnit }) {
  return i18n.exists([`coaching:title.${tip.code}`, `coaching:praise.${tip.code}.title`])
    ? formatTip(tip, { t, speedUnit })
    : { title: t(`terms:shotType.${tip.shotType}`), body: tip.text };
}

/** The top tip, worded in the current units, with the others behind a toggle. */
export default function TipList({ tips }) {
  const { t, i18n } = useTranslation();
  const { speedUnit } = useSettings();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTips = isExpanded ? tips : tips.slice(0, 1);
  const toggle = tips.length > 1 && (
    <Button
      variant="link"
      label={isExpanded ? t('session:tips.showFewer') : t('session:tips.showMore', { count: tips.length - 1 })}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.toggle}
    />
  );
  return visibleTips.map((tip, index) => {
    const { title, body } = getTipText(tip, { t, i18n, speedUnit });
    return (
      <TipCard key={tip.id} title={title} body={body}>
        {index === visibleTips.length - 1 && toggle}
      </TipCard>
    );
  });
}

TipList.propTypes = {
  tips: PropTypes.arrayOf(PropTypes.shape({ id: PropTypes.string.isRequired })).isRequired,
};
