import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Button, SPACING, TYPOGRAPHY,
} from '../../../design-system/index.js';
import { formatPlanPrice } from '../../../utils/formatPlans.js';
import { offerPropType } from '../../../components/pro/offerPropType.js';

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  terms: { minHeight: TYPOGRAPHY.caption.lineHeight },
});

function formatLabel({ offer, isBuying, hasFailed }, t) {
  if (!offer) return t('pro:purchase.continue');
  if (isBuying) return t('pro:purchase.buying');
  const price = formatPlanPrice(offer, t);
  return hasFailed ? t('pro:purchase.retryWithPrice', { price }) : t('pro:purchase.continueWithPrice', { price });
}

/** The paywall's main action, above the renewal terms of offer. */
export default function PurchaseButton({
  offer = null, isBuying, isDisabled, hasFailed, onPress,
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <Button
        label={formatLabel({ offer, isBuying, hasFailed }, t)}
        isBusy={isBuying}
        isDisabled={isDisabled || !offer}
        onPress={onPress}
      />
      <AppText variant="caption" color="textMuted" align="center" style={styles.terms}>
        {offer && t(`pro:planTerms.${offer.plan}`, { price: offer.displayPrice })}
      </AppText>
    </View>
  );
}

PurchaseButton.propTypes = {
  offer: offerPropType,
  isBuying: PropTypes.bool.isRequired,
  isDisabled: PropTypes.bool.isRequired,
  hasFailed: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};
