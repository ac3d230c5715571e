import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet } from '../../design-system/index.js';
import { useEditableSetting } from '../../hooks/useEditableSetting.js';
import { APPEARANCES } from '../../services/settings/settingsStore.js';

export default function AppearanceRow() {
  const { t } = useTranslation();
  const [appearance, changeAppearance] = useEditableSetting('appearance');
  const [isOpen, setIsOpen] = useState(false);
  const options = APPEARANCES.map((value) => ({
    value,
    label: t(`settings:appearance.label.${value}`),
    description: t(`settings:appearance.description.${value}`),
  }));

  return (
    <>
      <ListRow
        icon="contrast"
        title={t('settings:appearance.title')}
        value={t(`settings:appearance.label.${appearance}`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('settings:appearance.title')}
        options={options}
        value={appearance}
        onChange={changeAppearance}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
