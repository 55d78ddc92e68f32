import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { QueryStatus } from '@/components/common/QueryFallback';
import { usePhotoAccessDecision } from '@/components/photos/usePhotoAccessDecision';
import { SafetyButtons } from '@/components/safety/SafetyButtons';
import { useSafetyActions } from '@/components/safety/useSafetyActions';
import { Screen } from '@/components/ui/Screen';
import type { SettingsRowProps } from '@/components/ui/SettingsRow';
import { useRefetchOnSync } from '@/hooks/useConnection';
import { api } from '@/store/api';
import type { MemberDetail, MemberProfile } from '@/store/api/generated';
import { selectListedProfile } from '@/store/api/selectors';
import { useAppSelector } from '@/store/hooks';
import { goBack } from '@/utils/navigation';

import { MemberActions } from './MemberActions';
import { MemberHeader } from './MemberHeader';
import { PhotoPager } from './PhotoPager';
import { PrivatePhotosCard } from './PrivatePhotosCard';
import { ProfileSections } from './ProfileSections';
import { RetryFooter } from './RetryFooter';
import { UnavailableProfile } from './UnavailableProfile';

const PAGER_HEIGHT_FRACTION = 0.62;
const HEADER_HEIGHT = 70;

export function MemberScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = api.useFindMemberQuery(userId);
  useRefetchOnSync(query.refetch);
  const listedProfile = useAppSelector((state) => selectListedProfile(state, userId));
  const profile = query.data?.profile ?? listedProfile;

  if (!profile) return <UnavailableProfile query={query} isGone={query.data === null} />;
  return <MemberContent profile={profile} member={query.data ?? undefined} query={query} />;
}

interface MemberContentProps {
  profile: MemberProfile;
  /** Undefined while only Discover's copy of the profile is at hand. */
  member: MemberDetail | undefined;
  query: QueryStatus;
}

function MemberContent({ profile, member, query }: MemberContentProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const pagerHeight = useWindowDimensions().height * PAGER_HEIGHT_FRACTION;
  const [isOverPhoto, setIsOverPhoto] = useState(true);
  const { decideAccess } = usePhotoAccessDecision(profile.userId);
  const safety = useSafetyActions({
    reference: { kind: 'member', id: profile.userId },
    name: profile.displayName,
    onBlocked: goBack,
  });

  const photoAccessItem: SettingsRowProps = member?.hasAccessToMyPhotos
    ? { icon: 'lock-closed-outline', label: t('member.revokePhotos'), onPress: () => decideAccess('revoked') }
    : { icon: 'lock-open-outline', label: t('member.sharePhotos'), onPress: () => decideAccess('granted') };

  return (
    <Screen isEdgeToEdge>
      <MemberHeader
        profile={profile}
        isOverPhoto={isOverPhoto}
        onOpenMenu={() =>
          safety.openMenu(member?.isMatched || member?.hasAccessToMyPhotos ? [photoAccessItem] : [])
        }
      />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsOverPhoto(nativeEvent.contentOffset.y < pagerHeight - top - 2 * HEADER_HEIGHT)
        }
      >
        <PhotoPager profile={profile} presence={member?.presence} height={pagerHeight} topInset={top} />
        <ProfileSections profile={profile}>
          {member && <PrivatePhotosCard member={member} />}
          <SafetyButtons actions={safety} />
        </ProfileSections>
      </ScrollView>
      {member ? <MemberActions member={member} /> : <RetryFooter query={query} />}
    </Screen>
  );
}
