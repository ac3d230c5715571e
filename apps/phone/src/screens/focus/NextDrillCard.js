import { FOCUS_DRILL_SETS, formatFocus, formatShotName } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { subjectPropType } from '../../components/focus/focusPropTypes.js';
import { profilePropType } from '../../components/profiles/profilePropType.js';
import { useSync } from '../../context/SyncContext.js';
import {
  AppText, Card, IconLabel, SPACING,
} from '../../design-system/index.js';

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });

function getDeliveryState({ areSettingsSent, isWatchOutdated }) {
  if (isWatchOutdated) return 'outdated';
  return areSettingsSent ? 'ready' : 'waiting';
}

export default function NextDrillCard({ focus, profile }) {
  const { t } = useTranslation();
  const deliveryState = getDeliveryState(useSync());
  const color = deliveryState === 'ready' ? 'green' : 'textMuted';

  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="textMuted">{t('focus:drill.heading')}</AppText>
      <AppText variant="heading" role="heading">
        {t('focus:drill.title', { shot: formatShotName(focus, t), ...FOCUS_DRILL_SETS })}
      </AppText>
      <AppText variant="caption" color="textMuted">{formatFocus(focus, { t }).drillText}</AppText>
      <IconLabel icon="watch" iconColor={color} variant="caption" color={color}>
        {t(`focus:drill.watch.${deliveryState}`, { context: profile.kind, name: profile.name })}
      </IconLabel>
    </Card>
  );
}

NextDrillCard.propTypes = {
  focus: subjectPropType.isRequired,
  profile: profilePropType.isRequired,
};
