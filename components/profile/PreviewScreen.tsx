import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody, ScreenFooter } from '@/components/ui/ScreenParts';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ENUM_VALUES } from '@/constants/schema.generated';
import { useContentWidth } from '@/hooks/useContentWidth';
import { api } from '@/store/api';
import type { PreviewAudience } from '@/store/api/generated';

import { PhotoPager } from './detail/PhotoPager';
import { ProfileSections } from './detail/ProfileSections';
import { ProfileCardSkeleton } from './ProfileCardSkeleton';

/** The member's own profile, as the server serves it to each audience. */
export function PreviewScreen(): ReactNode {
  const { t } = useTranslation();
  const width = useContentWidth();
  const [audience, setAudience] = useState<PreviewAudience>('stranger');
  const query = api.usePreviewProfileQuery({ audience });
  const options = ENUM_VALUES.PreviewAudience.map((value) => ({
    value,
    label: t(`profile.preview.${value}`),
  }));
  const profile = query.currentData;

  return (
    <Screen>
      <Header title={t('profile.preview.title')} />
      <OfflineBanner />
      {profile ? (
        <ScrollView>
          <PhotoPager profile={profile} height={width * 1.15} topInset={6} />
          <ProfileSections profile={profile} />
        </ScrollView>
      ) : (
        <ScreenBody>
          <QueryFallback query={query} skeleton={<ProfileCardSkeleton />} />
        </ScreenBody>
      )}
      <ScreenFooter hasBorder>
        <SegmentedControl
          label={t('profile.preview.title')}
          options={options}
          value={audience}
          onChange={setAudience}
        />
      </ScreenFooter>
    </Screen>
  );
}
