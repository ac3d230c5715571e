import { getPeriodSwing, hasChanged } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { AppText, Card, TipCard } from '../../../design-system/index.js';
import { formatSessionChange } from '../../../utils/formatSessionChange.js';
import { changePropType, sessionPropType } from '../propTypes.js';
import MeanSwingTable from './MeanSwingTable.js';

function formatVerdict(changes, session, t) {
  const change = changes.findLast(hasChanged);
  if (change) return formatSessionChange(change, session, t);
  const isTested = changes.some(({ status }) => status === 'steady');
  return isTested ? t('session:overlay.steady') : t('session:overlay.insufficientData');
}

/** changes compare one shot and side of session with the month before it. */
export default function LastMonthCard({ session, changes }) {
  const { t } = useTranslation();
  const swings = ['earlier', 'later'].map((period) => getPeriodSwing(changes, period));
  if (!swings[0]) {
    const body = t('session:overlay.noMonth.body', { context: session.drillType && 'drill' });
    return <TipCard icon="calendar-outline" title={t('session:overlay.noMonth.title')} body={body} />;
  }
  const { swingCount, sessionCount } = changes[0].earlier;
  return (
    <Card title={formatVerdict(changes, session, t)}>
      <MeanSwingTable
        columnLabels={[t('session:overlay.lastMonth'), t('session:overlay.thisSession')]}
        swings={swings}
      />
      <AppText variant="caption" color="textMuted">
        {t('session:overlay.monthSample', {
          context: session.drillType && 'drill',
          swings: t('swingCount', { count: swingCount }),
          sessions: t('sessionCount', { count: sessionCount }),
        })}
      </AppText>
    </Card>
  );
}

LastMonthCard.propTypes = {
  session: sessionPropType.isRequired,
  changes: PropTypes.arrayOf(changePropType).isRequired,
};
