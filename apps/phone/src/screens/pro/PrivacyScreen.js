import { useTranslation } from 'react-i18next';
import LegalDocument from '../../components/pro/LegalDocument.js';
import { formatHealthStoreName } from '../../utils/formatHealthStoreName.js';

const SECTION_KEYS = ['devices', 'health', 'server', 'payments', 'sharing', 'errorLog', 'deleting'];

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const sections = SECTION_KEYS.map((key) => ({
    heading: t(`pro:privacy.heading.${key}`),
    body: t(`pro:privacy.body.${key}`, { healthStore: formatHealthStoreName(t) }),
  }));
  return (
    <LegalDocument
      headline={t('pro:privacy.headline')}
      summary={t('pro:privacy.summary')}
      sections={sections}
    />
  );
}
