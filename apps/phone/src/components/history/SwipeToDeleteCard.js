import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RectButton, Swipeable } from 'react-native-gesture-handler';
import { useServices } from '../../context/ServicesContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import {
  AppText, Card, createThemedStyles, GUTTER, Icon, RADII, SPACING, Touchable,
} from '../../design-system/index.js';

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'visible' },
  card: { padding: 0 },
  button: { borderRadius: RADII.card },
  content: { paddingHorizontal: SPACING.md, paddingVertical: GUTTER },
  deleteButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginLeft: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.gradeFill.red,
  },
}));

/**
 * A pressable card with a Delete button behind a left swipe. A long press and a screen reader
 * action also call onDelete. The card closes when the promise of onDelete resolves.
 */
export default function SwipeToDeleteCard({
  label, onPress, onDelete, children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const swipeableRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  const pressCard = () => {
    haptics.playHaptic('selection');
    onPress();
  };

  const requestDeletion = async () => {
    await onDelete();
    swipeableRef.current?.close();
  };

  const runAccessibilityAction = ({ nativeEvent }) => (
    nativeEvent.actionName === 'delete' ? requestDeletion() : pressCard()
  );

  const renderDeleteButton = () => (
    <Touchable aria-hidden={!isOpen} onPress={requestDeletion} style={styles.deleteButton}>
      <Icon name="trash" color="onAccent" />
      <AppText variant="label" color="onAccent">{t('action.delete')}</AppText>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.container}
    >
      <Card
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }, { name: 'delete', label: t('action.delete') }]}
        onAccessibilityAction={runAccessibilityAction}
        style={styles.card}
      >
        {/* Unlike a Pressable, a RectButton is cancelled when the swipe begins. */}
        <RectButton
          role="none"
          importantForAccessibility="no"
          underlayColor={colors.textMuted}
          rippleColor={colors.surfaceRaised}
          onPress={pressCard}
          onLongPress={requestDeletion}
          style={styles.button}
        >
          <View style={styles.content}>{children}</View>
        </RectButton>
      </Card>
    </Swipeable>
  );
}

SwipeToDeleteCard.propTypes = {
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  onDelete: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
