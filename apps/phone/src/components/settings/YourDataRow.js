import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../design-system/index.js';

export default function YourDataRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="download-outline"
      title={t('settings:yourData.title')}
      value={t('settings:yourData.summary')}
      onPress={() => navigation.navigate('YourData')}
    />
  );
}
