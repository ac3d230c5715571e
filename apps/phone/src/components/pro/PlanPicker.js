import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, Skeleton, TipCard } from '../../design-system/index.js';
import { formatPlanDetail } from '../../utils/formatPlans.js';
import PlanOption, { PLAN_OPTION_HEIGHT } from './PlanOption.js';
import { offerPropType } from './offerPropType.js';

const SKELETON_HEIGHTS = Array(3).fill(PLAN_OPTION_HEIGHT);

const styles = StyleSheet.create({ list: { gap: GUTTER } });

/** The store's plans as a radio group. offers is null while loading or when the store fails. */
export default function PlanPicker({
  offers = null, selectedPlan = null, isStoreUnavailable, isLocked, onSelect,
}) {
  const { t } = useTranslation();

  if (isStoreUnavailable) {
    return (
      <TipCard
        role="alert"
        icon="cloud-offline-outline"
        title={t('pro:storeUnavailable.title')}
        body={t('pro:storeUnavailable.body')}
      />
    );
  }
  if (!offers) return <Skeleton heights={SKELETON_HEIGHTS} />;

  return (
    <View role="radiogroup" aria-label={t('pro:paywall.plans')} style={styles.list}>
      {offers.map((offer) => (
        <PlanOption
          key={offer.plan}
          offer={offer}
          detail={formatPlanDetail(offer, offers, t)}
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
  isStoreUnavailable: PropTypes.bool.isRequired,
  isLocked: PropTypes.bool.isRequired,
  onSelect: PropTypes.func.isRequired,
};
