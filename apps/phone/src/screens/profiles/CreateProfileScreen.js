import { DEFAULT_SKILL_LEVEL } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import ProfileForm from '../../components/profiles/ProfileForm.js';
import { useToast } from '../../context/ToastContext.js';
import { TipCard } from '../../design-system/index.js';
import { useCreateProfile } from '../../hooks/useProfiles.js';

const EMPTY_VALUES = { name: '', skillLevel: DEFAULT_SKILL_LEVEL };

export default function CreateProfileScreen() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { mutateAsync: createProfile } = useCreateProfile();

  const addProfile = async (values) => {
    await createProfile(values);
    showToast(t('profiles:create.success', { name: values.name }));
  };

  return (
    <ProfileForm savedValues={EMPTY_VALUES} submitLabel={t('profiles:create.submit')} onSubmit={addProfile}>
      <TipCard icon="watch" title={t('profiles:create.tipTitle')} body={t('profiles:create.tipBody')} />
    </ProfileForm>
  );
}
