import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext.js';
import { Button } from '../../design-system/index.js';
import { useRequestHealthPermission } from '../../hooks/useHealthPermission.js';
import { formatHealthStoreName } from '../../utils/formatHealthStoreName.js';
import StatusCard from './StatusCard.js';

const PRESENTATION_BY_STATUS = {
  granted: { icon: 'heart', color: 'green' },
  undetermined: { icon: 'heart-outline', color: 'accent', actionKey: 'settings:health.continue' },
  denied: { icon: 'heart-dislike-outline', color: 'yellow', actionKey: 'settings:health.openSettings' },
  unavailable: { icon: 'heart-outline', color: 'textMuted' },
};

export default function HealthCard({ status }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const request = useRequestHealthPermission();
  const { icon, color, actionKey } = PRESENTATION_BY_STATUS[status];
  const store = formatHealthStoreName(t);

  const requestPermission = () => request.mutate(status, {
    onError: () => showToast(t('settings:health.failure', { store }), 'error'),
  });

  return (
    <StatusCard
      icon={icon}
      color={color}
      title={store}
      subtitle={t(`settings:health.status.${status}`)}
      advice={t(`settings:health.advice.${status}`, { store })}
    >
      {actionKey && (
        <Button label={t(actionKey)} isBusy={request.isPending} onPress={requestPermission} />
      )}
    </StatusCard>
  );
}

HealthCard.propTypes = { status: PropTypes.oneOf(Object.keys(PRESENTATION_BY_STATUS)).isRequired };
