import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { AppText } from '../../design-system/index.js';
import { formatDate } from '../../utils/formatDates.js';

/** A refunded plan ends before its expiresAt, so only a past date is shown. */
function formatLapse({ expiresAt }, t) {
  return expiresAt !== null && expiresAt <= Date.now()
    ? t('pro:paywall.lapsedOn', { date: formatDate(expiresAt, 'longDate') })
    : t('pro:paywall.lapsed');
}

export default function PaywallHeadline() {
  const { t } = useTranslation();
  const { entitlement } = useEntitlement();
  const isLapsed = !entitlement.active && entitlement.plan !== null;

  return (
    <View>
      <AppText variant="overline" color="accent">{t('pro:name')}</AppText>
      <AppText variant="title" role="heading">
        {isLapsed ? t('pro:paywall.lapsedTitle') : t('pro:paywall.title')}
      </AppText>
      {isLapsed && <AppText color="textMuted">{formatLapse(entitlement, t)}</AppText>}
    </View>
  );
}
