import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Swipeable } from 'react-native-gesture-handler';
import {
  AppText, Card, createThemedStyles, GUTTER, Icon, RADII, SPACING, Touchable,
} from '../../design-system/index.js';

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'visible' },
  card: { paddingVertical: GUTTER },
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
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const pressCard = () => {
    if (!isSwiped) onPress();
  };

  const requestDeletion = async () => {
    await onDelete();
    swipeableRef.current?.close();
  };

  const renderDeleteButton = () => (
    <Touchable aria-hidden={!isSwiped} onPress={requestDeletion} style={styles.deleteButton}>
      <Icon name="trash" color="onAccent" />
      <AppText variant="label" color="onAccent">{t('action.delete')}</AppText>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <Card
        aria-label={label}
        accessibilityActions={[{ name: 'delete', label: t('action.delete') }]}
        onAccessibilityAction={requestDeletion}
        onPress={pressCard}
        onLongPress={requestDeletion}
        style={styles.card}
      >
        {children}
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
