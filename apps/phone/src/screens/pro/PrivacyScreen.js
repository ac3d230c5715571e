import { useTranslation } from 'react-i18next';
import LegalDocument from '../../components/pro/LegalDocument.js';

const SECTION_KEYS = ['devices', 'health', 'server', 'payments', 'sharing', 'deleting'];

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const sections = SECTION_KEYS.map((key) => ({
    heading: t(`pro:privacy.heading.${key}`),
    body: t(`pro:privacy.body.${key}`),
  }));
  return (
    <LegalDocument
      headline={t('pro:privacy.headline')}
      summary={t('pro:privacy.summary')}
      sections={sections}
    />
  );
}
