import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelectedPlayerName } from '../../hooks/useProfile.js';
import { formatScore } from '../../utils/formatNumbers.js';
import FigureRow from './FigureRow.js';
import { formatOpponentRecord } from './formatOpponentRecord.js';
import { opponentRecordPropType } from './trendPropTypes.js';

export default function OpponentRecordRow({ record }) {
  const { t } = useTranslation();
  const playerName = useSelectedPlayerName();
  const navigation = useNavigation();
  const { opponentName, winCount, lossCount } = record;

  return (
    <FigureRow
      title={opponentName}
      subtitle={formatOpponentRecord(record, playerName, t)}
      figure={formatScore(winCount, lossCount)}
      spokenLabel={t('trends:opponents.spokenRecord', { opponentName, winCount, lossCount })}
      onPress={() => navigation.navigate('HeadToHead', { opponentName })}
    />
  );
}

OpponentRecordRow.propTypes = { record: opponentRecordPropType.isRequired };
