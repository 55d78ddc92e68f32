import { useTranslation } from 'react-i18next';

import { useOwnProfile } from '@/context/MeContext';
import { useOverlays } from '@/context/OverlayContext';
import { api } from '@/store/api';
import type { ProfileInput } from '@/store/api/generated';

/** Returns a function that saves the profile with some of its fields replaced. */
export function useProfileSave(): (change: Partial<ProfileInput>) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { fields } = useOwnProfile();
  const [saveProfile] = api.useSaveProfileMutation();
  return async (change) => {
    await saveProfile({ profileInput: { ...fields, ...change } }).unwrap();
    showToast({ text: t('common.saved') });
  };
}
