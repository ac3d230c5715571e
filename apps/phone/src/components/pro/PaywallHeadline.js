import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { AppText, SPACING } from '../../design-system/index.js';
import { useIsNarrowWindow } from '../../design-system/useIsNarrowWindow.js';
import { formatDate } from '../../utils/formatDates.js';

const styles = StyleSheet.create({ lapse: { marginTop: SPACING.xs } });

/** A refunded plan ends before its expiresAt, so only a past date is shown. */
function formatLapse({ expiresAt }, t) {
  return expiresAt !== null && expiresAt <= Date.now()
    ? t('pro:paywall.lapsedOn', { date: formatDate(expiresAt, 'longDate') })
    : t('pro:paywall.lapsed');
}

export default function PaywallHeadline() {
  const { t } = useTranslation();
  const { entitlement } = useEntitlement();
  const titleVariant = useIsNarrowWindow() ? 'subtitle' : 'title';
  const isLapsed = !entitlement.active && entitlement.plan !== null;

  return (
    <View>
      <AppText variant="overline" color="accent">{t('pro:name')}</AppText>
      <AppText variant={titleVariant} role="heading">
        {isLapsed ? t('pro:paywall.lapsedTitle') : t('pro:paywall.title')}
      </AppText>
      {isLapsed && (
        <AppText color="textMuted" style={styles.lapse}>{formatLapse(entitlement, t)}</AppText>
      )}
    </View>
  );
}
