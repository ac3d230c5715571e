import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import {
  createThemedStyles, GUTTER, TipCard, useAnnouncement,
} from '../../design-system/index.js';

const FAILURE_ICON = { name: 'alert-circle', color: 'red' };
const ICON_BY_OUTCOME = {
  failed: FAILURE_ICON,
  restoreFailed: FAILURE_ICON,
  storeUnavailable: { name: 'cloud-offline-outline', color: 'accent' },
  scheduled: { name: 'checkmark-circle', color: 'green' },
  nothingToRestore: { name: 'information-circle', color: 'accent' },
};

// surfaceRaised distinguishes the notice from the plan options above it.
const useStyles = createThemedStyles(({ colors }) => ({
  notice: { paddingVertical: GUTTER, backgroundColor: colors.surfaceRaised },
}));

/** Explains an outcome listed in ICON_BY_OUTCOME. Renders nothing for other outcomes. */
export default function PurchaseNotice({ outcome = null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const icon = ICON_BY_OUTCOME[outcome];
  const title = icon && t(`pro:notice.${outcome}.title`);
  useAnnouncement(title);

  if (!icon) return null;
  return (
    <TipCard
      accessible
      role="alert"
      icon={icon.name}
      iconColor={icon.color}
      title={title}
      body={t(`pro:notice.${outcome}.body`)}
      style={styles.notice}
    />
  );
}

PurchaseNotice.propTypes = { outcome: PropTypes.string };
