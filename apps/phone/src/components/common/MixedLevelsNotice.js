import { useTranslation } from 'react-i18next';
import { TipCard } from '../../design-system/index.js';

/** Qualifies a comparison of quality between sessions of different skill levels. */
export default function MixedLevelsNotice() {
  const { t } = useTranslation();
  return <TipCard icon="podium" title={t('mixedLevels.title')} body={t('mixedLevels.body')} />;
}
