import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../design-system/index.js';
import { useSubscriptionManagement } from '../../hooks/usePurchases.js';

export default function ManageSubscriptionRow({ subtitle = null }) {
  const { t } = useTranslation();
  const openManagement = useSubscriptionManagement();
  return <ListRow icon="card-outline" title={t('pro:settings.manage')} subtitle={subtitle} onPress={openManagement} />;
}

ManageSubscriptionRow.propTypes = { subtitle: PropTypes.string };
