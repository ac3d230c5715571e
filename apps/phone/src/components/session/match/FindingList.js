import { useTranslation } from 'react-i18next';
import { TipCard } from '../../../design-system/index.js';
import { insightsPropType } from '../propTypes.js';
import SwingFindingCard from './SwingFindingCard.js';

export default function FindingList({ insights }) {
  const { t } = useTranslation();
  return insights.findings.map((finding) => (finding.change ? (
    <SwingFindingCard key={finding.code} finding={finding} />
  ) : (
    <TipCard
      key={finding.code}
      icon="stats-chart"
      title={t(`session:finding.rally.${finding.code}.title`, finding)}
      body={t(`session:finding.rally.${finding.code}.body`, finding)}
    />
  )));
}

FindingList.propTypes = { insights: insightsPropType.isRequired };
