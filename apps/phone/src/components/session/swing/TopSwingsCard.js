import { useTranslation } from 'react-i18next';
import { Card } from '../../../design-system/index.js';
import MeanSwingTable from './MeanSwingTable.js';
import { patternPropType } from './swingPropTypes.js';

export default function TopSwingsCard({ pattern: { usualSwing, topSwing } }) {
  const { t } = useTranslation();
  const counts = { topCount: topSwing.swingCount, swingCount: usualSwing.swingCount };
  return (
    <Card title={t('session:overlay.topTitle', counts)}>
      <MeanSwingTable
        columnLabels={[t('session:overlay.top'), t('session:overlay.allSwings')]}
        swings={[topSwing, usualSwing]}
      />
    </Card>
  );
}

TopSwingsCard.propTypes = { pattern: patternPropType.isRequired };
