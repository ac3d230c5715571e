import { formatShotName, listTaughtShots } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { getPlayerStyle } from '../../database/styleSnapshots.js';
import {
  AppText, ListGroup, ListRow, QueryContent, SectionHeading,
} from '../../design-system/index.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { useResetProfileStyle } from '../../hooks/useProfiles.js';

/** Lists the shots that the profile's drills have taught, and resets its learned style. */
export default function LearnedStyleSection({ profileId }) {
  const { t } = useTranslation();
  const query = useDatabaseQuery(['playerStyle', profileId], (database) => getPlayerStyle(database, profileId));
  const styleReset = useResetProfileStyle();
  const runConfirmedAction = useConfirmedAction();

  const confirmStyleReset = () => runConfirmedAction({
    title: t('profiles:style.title'),
    message: t('profiles:style.message'),
    confirmLabel: t('profiles:style.confirm'),
    runAction: () => styleReset.mutateAsync(profileId),
    successMessage: t('profiles:style.success'),
    failureMessage: t('saveError'),
  });

  function renderShot(shot) {
    const title = formatShotName(shot, t);
    if (shot.unaidedCount === null) {
      return <ListRow key={title} title={title} subtitle={t('profiles:taughtShots.unmeasured')} />;
    }
    return (
      <ListRow
        key={title}
        title={title}
        subtitle={t('profiles:taughtShots.unaidedCaption')}
        trailing={<AppText variant="figureSmall">{t('profiles:taughtShots.unaided', shot)}</AppText>}
      />
    );
  }

  function renderStyle(playerStyle) {
    const shots = listTaughtShots(playerStyle);
    const swingCount = playerStyle.baselines.reduce((total, baseline) => total + baseline.n, 0);
    return (
      <ListGroup>
        {shots.map(renderShot)}
        {shots.length === 0 && (
          <ListRow title={t('profiles:taughtShots.noneTitle')} subtitle={t('profiles:taughtShots.none')} />
        )}
        <ListRow
          icon="refresh-outline"
          title={t('profiles:style.action')}
          subtitle={t('profiles:style.learnedFrom', { count: swingCount })}
          hasChevron={false}
          isDisabled={styleReset.isPending}
          onPress={confirmStyleReset}
        />
      </ListGroup>
    );
  }

  return (
    <>
      <SectionHeading>{t('profiles:taughtShots.heading')}</SectionHeading>
      <QueryContent query={query} skeletonHeights={[120]}>{renderStyle}</QueryContent>
    </>
  );
}

LearnedStyleSection.propTypes = { profileId: PropTypes.string.isRequired };
