import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText, Card, createThemedStyles, RADII, SelectionIcon, SPACING,
} from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';
import { formatPlanPrice } from '../../utils/formatPlans.js';
import { offerPropType } from './offerPropType.js';

export const PLAN_OPTION_HEIGHT = 62;

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row', alignItems: 'center', minHeight: PLAN_OPTION_HEIGHT, paddingVertical: SPACING.sm,
  },
  selectionRing: {
    position: 'absolute', inset: 0, borderRadius: RADII.card, borderWidth: 2, borderColor: colors.accent,
  },
  content: { flex: 1 },
  inlineContent: {
    flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm,
  },
  titles: { flexShrink: 1 },
}));

export default function PlanOption({
  offer, detail, isSelected, isDisabled, onSelect,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name = t(`pro:planName.${offer.plan}`);

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={t('pro:planLabel', { name, price: formatPlanPrice(offer, t), detail })}
      isDisabled={isDisabled}
      onPress={() => onSelect(offer.plan)}
      style={styles.card}
    >
      {isSelected && <View style={styles.selectionRing} />}
      <SelectionIcon isSelected={isSelected} />
      <View style={[styles.content, !isLargeText && styles.inlineContent]}>
        <View style={styles.titles}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" color="textMuted">{detail}</AppText>
        </View>
        <AppText variant="figure">{offer.displayPrice}</AppText>
      </View>
    </Card>
  );
}

PlanOption.propTypes = {
  offer: offerPropType.isRequired,
  detail: PropTypes.string.isRequired,
  isSelected: PropTypes.bool.isRequired,
  isDisabled: PropTypes.bool.isRequired,
  onSelect: PropTypes.func.isRequired,
};
