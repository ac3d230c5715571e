import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.js';
import { useToast } from '../../context/ToastContext.js';
import { ListRow } from '../../design-system/index.js';
import { shareErrorLog } from '../../services/errorLog/shareErrorLog.js';

export default function ErrorLogRow() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const services = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => shareErrorLog(services),
    onSuccess: (result) => result === 'empty' && showToast(t('errorLog.empty'), 'info'),
    onError: () => showToast(t('errorLog.failure'), 'error'),
  });
  return (
    <ListRow
      icon="bug-outline"
      title={t('errorLog.title')}
      subtitle={t('errorLog.description')}
      isBusy={isPending}
      onPress={() => mutate()}
    />
  );
}
