import { useTranslation } from 'react-i18next';
import { Card } from '../../../design-system/index.js';
import MeanSwingTable from './MeanSwingTable.js';
import { patternPropType } from './swingPropTypes.js';

export default function BestSwingsCard({ pattern: { usualSwing, bestSwing } }) {
  const { t } = useTranslation();
  const counts = { bestCount: bestSwing.swingCount, swingCount: usualSwing.swingCount };
  return (
    <Card title={t('session:overlay.bestTitle', counts)}>
      <MeanSwingTable
        columnLabels={[t('session:overlay.best'), t('session:overlay.allSwings')]}
        swings={[bestSwing, usualSwing]}
      />
    </Card>
  );
}

BestSwingsCard.propTypes = { pattern: patternPropType.isRequired };
