import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryFallback } from '@/components/common/QueryFallback';
import { VisibilityCard } from '@/components/privacy/visibilitySummary';
import { ProfileCover } from '@/components/profile/ProfileCover';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { RADII } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { api } from '@/store/api';

import type { StepProps } from './steps';

export function PublishStep({ header }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { run, isBusy } = useAction();
  const [publishProfile] = api.usePublishProfileMutation();
  const preview = api.usePreviewProfileQuery({ audience: 'stranger' });
  return (
    <FormScreen
      header={header}
      heading={t('onboarding.publish.heading')}
      description={t('onboarding.publish.description')}
      footer={
        <Button
          label={t('onboarding.publish.show')}
          isBusy={isBusy}
          onPress={() => run(() => publishProfile().unwrap())}
        />
      }
    >
      <VisibilityCard />
      {preview.data ? (
        <ProfileCover profile={preview.data} style={styles.cover} />
      ) : (
        <QueryFallback query={preview} />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: RADII.profileCard },
});
