import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { offerPropType } from '../../../components/pro/offerPropType.js';
import { AppText, Button, Card } from '../../../design-system/index.js';

/** Sells offer to a subscriber, with its effect on the current subscription and its terms. */
export default function UpgradeCard({
  offer, isBuying, isDisabled, onPurchase,
}) {
  const { t } = useTranslation();
  const { plan, displayPrice } = offer;
  return (
    <Card title={t(`pro:upgrade.${plan}.title`)}>
      <AppText color="textMuted">{t(`pro:upgrade.${plan}.body`)}</AppText>
      <Button
        variant="secondary"
        label={t(`pro:upgrade.${plan}.action`, { price: displayPrice })}
        isBusy={isBuying}
        isDisabled={isDisabled}
        onPress={() => onPurchase(plan)}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t(`pro:planTerms.${plan}`, { price: displayPrice })}
      </AppText>
    </Card>
  );
}

UpgradeCard.propTypes = {
  offer: offerPropType.isRequired,
  isBuying: PropTypes.bool.isRequired,
  isDisabled: PropTypes.bool.isRequired,
  onPurchase: PropTypes.func.isRequired,
};
