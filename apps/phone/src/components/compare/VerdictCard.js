import { hasChanged, MIN_CHANGE_SWING_COUNT } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { TipCard } from '../../design-system/index.js';
import ChangeCard from './ChangeCard.js';
import { comparisonPropType } from './comparePropTypes.js';

/** What the measurements of two sessions with swings show. */
export default function VerdictCard({ comparison }) {
  const { t } = useTranslation();
  const { changes, pairing } = comparison;
  if (changes.length === 0) {
    const body = t('compare:fewSwings.body', { minSwingCount: MIN_CHANGE_SWING_COUNT });
    return <TipCard icon="information-circle" title={t('compare:fewSwings.title')} body={body} />;
  }
  const change = changes.find(hasChanged);
  if (pairing === 'sameKind' && !change) {
    return <TipCard icon="analytics" title={t('compare:noChange.title')} body={t('compare:noChange.body')} />;
  }
  return <ChangeCard comparison={comparison} change={change ?? changes[0]} />;
}

VerdictCard.propTypes = { comparison: comparisonPropType.isRequired };
