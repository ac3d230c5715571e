import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconLabel, SPACING } from '../../design-system/index.js';

const ICON_BY_BENEFIT = { shots: 'analytics', trends: 'trending-up', profiles: 'people' };

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });

export default function BenefitList() {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {Object.entries(ICON_BY_BENEFIT).map(([benefit, icon]) => (
        <IconLabel key={benefit} icon={icon}>{t(`pro:benefit.${benefit}`)}</IconLabel>
      ))}
    </View>
  );
}
