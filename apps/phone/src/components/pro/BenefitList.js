import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, SPACING } from '../../design-system/index.js';

const ICON_BY_BENEFIT = { shots: 'analytics', trends: 'trending-up', profiles: 'people' };

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});

export default function BenefitList() {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {Object.entries(ICON_BY_BENEFIT).map(([benefit, icon]) => (
        <View key={benefit} style={styles.row}>
          <Icon name={icon} size={20} />
          <AppText style={styles.text}>{t(`pro:benefit.${benefit}`)}</AppText>
        </View>
      ))}
    </View>
  );
}
