import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../createThemedStyles.js';
import { RADII, SPACING } from '../spacing.js';
import { useEntranceStyle } from '../useEntranceStyle.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

const useStyles = createThemedStyles(({ colors, outline }) => ({
  panel: {
    ...outline,
    flexShrink: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
}));

export default function SheetPanel({ title, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(SPACING.xxl);
  const insetStyle = {
    marginTop: insets.top + SPACING.lg, paddingBottom: insets.bottom + SPACING.md,
  };

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, insetStyle, entranceStyle]}
    >
      <View style={styles.header}>
        <AppText variant="subtitle" role="heading" style={styles.title}>{title}</AppText>
        <IconButton icon="close" color="textMuted" label={t('action.close')} onPress={onClose} />
      </View>
      {children}
    </Animated.View>
  );
}

SheetPanel.propTypes = {
  title: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
