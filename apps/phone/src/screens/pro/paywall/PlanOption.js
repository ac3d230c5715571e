import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText, Card, createThemedStyles, RADII, SelectionIcon, SPACING,
} from '../../../design-system/index.js';
import { useIsLargeText } from '../../../design-system/useIsLargeText.js';
import { useIsNarrowWindow } from '../../../design-system/useIsNarrowWindow.js';
import { formatPlanDetail, formatPlanPrice } from '../../../utils/formatPlans.js';
import { offerPropType } from '../../../components/pro/offerPropType.js';

export function usePlanOptionHeight() {
  return useIsNarrowWindow() ? 46 : 56;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  selectionRing: {
    position: 'absolute', inset: 0, borderRadius: RADII.card, borderWidth: 2, borderColor: colors.accent,
  },
  content: { flex: 1 },
  inlineContent: {
    flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm,
  },
  titles: { flexShrink: 1 },
  nameLine: {
    flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm,
  },
}));

export default function PlanOption({
  offer, saving = null, isSelected, isDisabled, onSelect,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const minHeight = usePlanOptionHeight();
  const detail = formatPlanDetail(offer, t);
  const name = t(`pro:planName.${offer.plan}`);

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, formatPlanPrice(offer, t), detail, saving].filter(Boolean).join(', ')}
      isDisabled={isDisabled}
      onPress={() => onSelect(offer.plan)}
      style={[styles.card, { minHeight }]}
    >
      {isSelected && <View style={styles.selectionRing} />}
      <SelectionIcon isSelected={isSelected} />
      <View style={[styles.content, !isLargeText && styles.inlineContent]}>
        <View style={styles.titles}>
          <View style={styles.nameLine}>
            <AppText variant="heading">{name}</AppText>
            {saving && <AppText variant="label" color="accent">{saving}</AppText>}
          </View>
          <AppText variant="caption" color="textMuted">{detail}</AppText>
        </View>
        <AppText variant="figure">{offer.displayPrice}</AppText>
      </View>
    </Card>
  );
}

PlanOption.propTypes = {
  offer: offerPropType.isRequired,
  saving: PropTypes.string,
  isSelected: PropTypes.bool.isRequired,
  isDisabled: PropTypes.bool.isRequired,
  onSelect: PropTypes.func.isRequired,
};
