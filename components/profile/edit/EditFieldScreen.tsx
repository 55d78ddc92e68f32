import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { Header } from '@/components/ui/Header';
import { useOwnProfile } from '@/context/MeContext';
import { useIsOffline } from '@/hooks/useConnection';

import { isProfileField, ProfileFieldForm } from '../fields/ProfileFieldForm';
import { useProfileSave } from './useProfileSave';

export function EditFieldScreen(): ReactNode {
  const { t } = useTranslation();
  const { field } = useLocalSearchParams<{ field: string }>();
  const { fields } = useOwnProfile();
  const saveProfile = useProfileSave();
  const isOffline = useIsOffline();
  const [hasChanges, setHasChanges] = useState(false);
  const leaveScreen = useDiscardGuard(hasChanges);
  if (!isProfileField(field)) return <Redirect href="/edit-profile" />;

  return (
    <ProfileFieldForm
      field={field}
      initialValues={fields}
      header={
        <>
          <Header />
          <OfflineBanner />
        </>
      }
      submitLabel={t('common.save')}
      isDisabled={isOffline}
      onChange={(values) => setHasChanges(JSON.stringify(values) !== JSON.stringify(fields))}
      onSubmit={(values) => saveProfile(values).then(leaveScreen)}
    />
  );
}
