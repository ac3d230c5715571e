import { useTranslation } from 'react-i18next';
import LegalDocument from '../../components/pro/LegalDocument.js';

const SECTION_KEYS = ['licence', 'subscriptions', 'lifetime', 'refunds', 'lapse', 'estimates', 'rights'];

export default function TermsScreen() {
  const { t } = useTranslation();
  const sections = SECTION_KEYS.map((key) => ({
    heading: t(`pro:terms.heading.${key}`),
    body: t(`pro:terms.body.${key}`),
  }));
  return (
    <LegalDocument
      headline={t('pro:terms.headline')}
      summary={t('pro:terms.summary')}
      sections={sections}
    />
  );
}
