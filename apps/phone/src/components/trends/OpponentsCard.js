import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { AppText, Card } from '../../design-system/index.js';
import SeeAllButton from '../common/SeeAllButton.js';
import OpponentRecordRow from './OpponentRecordRow.js';
import { opponentRecordPropType } from './trendPropTypes.js';

const MAX_ROW_COUNT = 4;

export default function OpponentsCard({ records }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeAllButton = (
    <SeeAllButton spokenLabel={t('trends:opponents.seeAll')} onPress={() => navigation.navigate('Opponents')} />
  );
  return (
    <Card title={t('trends:opponents.title')} accessory={records.length > MAX_ROW_COUNT && seeAllButton}>
      {records.slice(0, MAX_ROW_COUNT).map((record) => (
        <OpponentRecordRow key={record.opponentName} record={record} />
      ))}
      {records.length === 0 && (
        <AppText variant="caption" color="textMuted">{t('trends:opponents.empty')}</AppText>
      )}
    </Card>
  );
}

OpponentsCard.propTypes = { records: PropTypes.arrayOf(opponentRecordPropType).isRequired };
