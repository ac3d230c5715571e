import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../design-system/index.js';

export default function YourDataRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="download-outline"
      title={t('data:title')}
      value={t('settings:yourDataSummary')}
      onPress={() => navigation.navigate('YourData')}
    />
  );
}
