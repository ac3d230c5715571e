import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import Button from './Button.js';
import EmptyState from './EmptyState.js';

/** A failure with a retry button. title and message default to those of a failed read. */
export default function ErrorState({ title = null, message = null, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title ?? t('loadError.title')}
      message={message ?? t('loadError.message')}
    >
      <Button icon="refresh" label={t('action.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

ErrorState.propTypes = {
  title: PropTypes.string,
  message: PropTypes.string,
  onRetry: PropTypes.func.isRequired,
};
