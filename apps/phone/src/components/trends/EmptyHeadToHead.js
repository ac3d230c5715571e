import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../design-system/index.js';

export default function EmptyHeadToHead() {
  const { t } = useTranslation();
  return <EmptyState icon="people" title={t('trends:opponents.emptyTitle')} message={t('trends:opponents.empty')} />;
}
