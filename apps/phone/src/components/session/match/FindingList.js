import { useTranslation } from 'react-i18next';
import { TipCard } from '../../../design-system/index.js';
import { useSpeedFormat } from '../../../hooks/useSpeedFormat.js';
import { insightsPropType } from '../propTypes.js';

export default function FindingList({ insights }) {
  const { t } = useTranslation();
  const { formatSpeed, speedUnitLabel } = useSpeedFormat();
  const { findings, games, closingStagePoints } = insights;
  return findings.map(({ code, first, second }) => {
    const values = {
      first,
      second,
      firstSpeed: formatSpeed(first.mean),
      secondSpeed: formatSpeed(second.mean),
      speedUnitLabel,
      closingStagePoints,
      lastGameIndex: games[games.length - 1].gameIndex,
    };
    return (
      <TipCard
        key={code}
        icon="stats-chart"
        title={t(`session:finding.${code}.title`, values)}
        body={t(`session:finding.${code}.body`, values)}
      />
    );
  });
}

FindingList.propTypes = { insights: insightsPropType.isRequired };
