import { PLANS } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SPACING } from '../../../design-system/index.js';
import { formatPlanSaving } from '../../../utils/formatPlans.js';
import PlanOption, { usePlanOptionHeight } from './PlanOption.js';
import { offerPropType } from '../../../components/pro/offerPropType.js';

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });

/** The store's plans as a radio group. offers is null while loading. */
export default function PlanPicker({
  offers = null, selectedPlan = null, isLocked, onSelect,
}) {
  const { t } = useTranslation();
  const optionHeight = usePlanOptionHeight();
  if (!offers) return <Skeleton heights={PLANS.map(() => optionHeight)} />;

  return (
    <View role="radiogroup" aria-label={t('pro:paywall.plans')} style={styles.list}>
      {offers.map((offer) => (
        <PlanOption
          key={offer.plan}
          offer={offer}
          saving={formatPlanSaving(offer, offers, t)}
          isSelected={offer.plan === selectedPlan}
          isDisabled={isLocked && offer.plan !== selectedPlan}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

PlanPicker.propTypes = {
  offers: PropTypes.arrayOf(offerPropType),
  selectedPlan: PropTypes.string,
  isLocked: PropTypes.bool.isRequired,
  onSelect: PropTypes.func.isRequired,
};
