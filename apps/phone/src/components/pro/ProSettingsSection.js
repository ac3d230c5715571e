import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useToast } from '../../context/ToastContext.js';
import { ListGroup, ListRow, SectionHeading } from '../../design-system/index.js';
import { useRestorePurchases } from '../../hooks/usePurchases.js';
import { formatPlanStatus } from '../../utils/formatPlans.js';
import ManageSubscriptionRow from './ManageSubscriptionRow.js';

const TOAST_KIND_BY_OUTCOME = { restored: 'success', restoreFailed: 'error', invalid: 'error' };

export default function ProSettingsSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { showToast } = useToast();
  const { entitlement, redundantPlan } = useEntitlement();
  const restore = useRestorePurchases((outcome) => (
    showToast(t(`pro:restoreResult.${outcome}`), TOAST_KIND_BY_OUTCOME[outcome] ?? 'info')
  ));
  const isLifetime = entitlement.plan === 'lifetime';
  const overlapText = redundantPlan
    && t('pro:yourPlan.overlap.title', { planName: t(`pro:planName.${redundantPlan}`) });

  return (
    <>
      <SectionHeading>{t('pro:name')}</SectionHeading>
      <ListGroup>
        <ListRow
          icon="ribbon-outline"
          title={t(`pro:planName.${entitlement.plan}`)}
          subtitle={formatPlanStatus(entitlement, t)}
          onPress={() => navigate('ProPlan')}
        />
        {(!isLifetime || overlapText) && <ManageSubscriptionRow subtitle={overlapText} />}
        <ListRow
          icon="refresh-outline"
          title={restore.isPending ? t('pro:settings.restoring') : t('pro:settings.restore')}
          hasChevron={false}
          isDisabled={restore.isPending}
          onPress={() => restore.mutate()}
        />
        <ListRow icon="shield-checkmark-outline" title={t('pro:privacy.title')} onPress={() => navigate('Privacy')} />
        <ListRow icon="document-text-outline" title={t('pro:terms.title')} onPress={() => navigate('Terms')} />
      </ListGroup>
    </>
  );
}
