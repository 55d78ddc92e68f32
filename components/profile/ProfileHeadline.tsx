import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameLine } from '@/components/common/NameLine';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, layout, Row } from '@/components/ui/Stacks';
import type { MemberProfile } from '@/store/api/generated';
import { formatCity } from '@/utils/format';

/** The name, age, badge, city and distance on a photo. */
export function ProfileHeadline({ profile }: { profile: MemberProfile }): ReactNode {
  const { t } = useTranslation();
  const distance =
    profile.distanceKm && t('common.kilometres', { distance: profile.distanceKm.toLocaleString('en') });
  return (
    <Column gap={2} style={[layout.grow, layout.shrink]}>
      <NameLine
        variant="title"
        name={profile.displayName}
        age={profile.age}
        isVerified={profile.isVerified}
      />
      <Row gap={4}>
        <Icon name="location-outline" size={16} />
        <AppText numberOfLines={2} style={layout.shrink}>
          {[formatCity(t, profile.city), distance].filter(Boolean).join(' · ')}
        </AppText>
      </Row>
    </Column>
  );
}
