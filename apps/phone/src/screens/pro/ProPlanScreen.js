import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BenefitList from '../../components/pro/BenefitList.js';
import LifetimeUpgradeCard from '../../components/pro/LifetimeUpgradeCard.js';
import ManageSubscriptionRow from '../../components/pro/ManageSubscriptionRow.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import {
  AppText, Card, ListGroup, Screen,
} from '../../design-system/index.js';
import { formatPlanStatus } from '../../utils/formatPlans.js';

export default function ProPlanScreen() {
  const { t } = useTranslation();
  const { entitlement } = useEntitlement();
  const isLifetime = entitlement.plan === 'lifetime';

  return (
    <Screen>
      <Card>
        <View>
          <AppText variant="overline" color="accent">{t('pro:name')}</AppText>
          <AppText variant="title" role="heading">{t(`pro:planName.${entitlement.plan}`)}</AppText>
          <AppText color="textMuted">{formatPlanStatus(entitlement, t)}</AppText>
        </View>
        <BenefitList />
      </Card>
      <ListGroup>
        <ManageSubscriptionRow />
      </ListGroup>
      <AppText variant="caption" color="textMuted">
        {isLifetime ? t('pro:yourPlan.lifetimeNote') : t('pro:yourPlan.subscriptionNote')}
      </AppText>
      {!isLifetime && <LifetimeUpgradeCard />}
    </Screen>
  );
}
