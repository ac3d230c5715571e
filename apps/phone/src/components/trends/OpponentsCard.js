import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { AppText, Card } from '../../design-system/index.js';
import SeeAllButton from '../common/SeeAllButton.js';
import OpponentRecordRow from './OpponentRecordRow.js';
import { opponentRecordPropType } from './trendPropTypes.js';

export default function OpponentsCard({ records, hasMore, onSeeAll }) {
  const { t } = useTranslation();
  return (
    <Card
      title={t('trends:opponents.title')}
      accessory={hasMore && <SeeAllButton spokenLabel={t('trends:opponents.seeAll')} onPress={onSeeAll} />}
    >
      {records.map((record) => <OpponentRecordRow key={record.opponentName} record={record} />)}
      {records.length === 0 && (
        <AppText variant="caption" color="textMuted">{t('trends:opponents.empty')}</AppText>
      )}
    </Card>
  );
}

OpponentsCard.propTypes = {
  records: PropTypes.arrayOf(opponentRecordPropType).isRequired,
  hasMore: PropTypes.bool.isRequired,
  onSeeAll: PropTypes.func.isRequired,
};
