import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.js';
import { useToast } from '../../context/ToastContext.js';
import { ListRow } from '../../design-system/index.js';

/** Opens the store's own subscription settings. */
export default function ManageSubscriptionRow() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { showToast } = useToast();

  const openManagement = () => billing.openSubscriptionManagement()
    .catch(() => showToast(t('pro:settings.manageFailed'), 'error'));

  return <ListRow icon="card-outline" title={t('pro:settings.manage')} onPress={openManagement} />;
}
