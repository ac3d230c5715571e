import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../context/SettingsContext.js';
import { useToast } from '../context/ToastContext.js';

/** Returns `[value, changeValue]` for the setting called name. A failed save shows a toast. */
export function useEditableSetting(name) {
  const { t } = useTranslation();
  const settings = useSettings();
  const { showToast } = useToast();

  const { mutate: changeValue } = useMutation({
    mutationFn: (value) => settings.updateSettings({ [name]: value }),
    onError: () => showToast(t('saveError'), 'error'),
  });

  return [settings[name], changeValue];
}
