import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '../design-system/index.js';

export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

CrashScreen.propTypes = { resetErrorBoundary: PropTypes.func.isRequired };
