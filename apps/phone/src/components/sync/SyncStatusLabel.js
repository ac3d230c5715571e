import { StyleSheet, View } from 'react-native';
import { AppText, Icon, SPACING } from '../../design-system/index.js';
import { useSyncSummary } from '../../hooks/useSyncSummary.js';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});

export default function SyncStatusLabel() {
  const { icon, color, label } = useSyncSummary();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color="textMuted" style={styles.label}>{label}</AppText>
    </View>
  );
}
