import { useTranslation } from 'react-i18next';
import { Card, SectionHeading } from '../../../design-system/index.js';
import { insightsPropType } from '../propTypes.js';
import { formatClosingStage } from './formatClosingStage.js';
import WinRateRow from './WinRateRow.js';

function formatSwingRange({ minSwingCount, maxSwingCount }, t) {
  return Number.isFinite(maxSwingCount)
    ? t('session:ralliesWon.swingRange', { minSwingCount, maxSwingCount })
    : t('session:ralliesWon.openSwingRange', { minSwingCount });
}

export default function RalliesWonCard({ insights }) {
  const { t } = useTranslation();
  const { service, rallyLengths, closingStage } = insights;
  if (!service) return null;
  return (
    <Card title={t('session:ralliesWon.title')}>
      <WinRateRow label={t('session:ralliesWon.onServe')} counts={service.onServe} />
      <WinRateRow label={t('session:ralliesWon.onReturn')} counts={service.onReturn} />
      <WinRateRow label={formatClosingStage(closingStage, t)} counts={closingStage} />
      {rallyLengths && <SectionHeading>{t('session:ralliesWon.byLength')}</SectionHeading>}
      {rallyLengths?.map((group) => (
        <WinRateRow
          key={group.length}
          label={t(`session:ralliesWon.length.${group.length}`)}
          labelNote={formatSwingRange(group, t)}
          counts={group}
        />
      ))}
    </Card>
  );
}

RalliesWonCard.propTypes = { insights: insightsPropType.isRequired };
