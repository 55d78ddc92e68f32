import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stacks';
import { Tag } from '@/components/ui/Tag';
import { GUTTERS } from '@/constants/layout';
import type { MemberProfile } from '@/store/api/generated';
import { getOptionLabel } from '@/utils/options';

import { listReasons } from '../sharedTraits';
import { ProfileFacts } from './ProfileFacts';

/** The cards under a profile's photos. Profile detail and the member's own preview share them. */
export function ProfileSections({
  profile,
  children,
}: {
  profile: MemberProfile;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const reasons = listReasons(t, profile.sharedTraits);
  return (
    <Column style={styles.sections}>
      {reasons.length > 0 && (
        <Card label={t('member.inCommon')}>
          <Row isWrapping gap={6}>
            {reasons.map((reason) => (
              <Tag key={reason.text} color="accentText" {...reason} />
            ))}
          </Row>
        </Card>
      )}
      <Card label={t('profile.intent.label')} value={getOptionLabel(t, 'Intent', profile.intent)} />
      {(['familyValues', 'about'] as const).map(
        (field) =>
          profile[field] !== '' && (
            <Card key={field} label={t(`profile.${field}.label`)}>
              <AppText>{profile[field]}</AppText>
            </Card>
          ),
      )}
      {profile.prompts.map(({ key, answer }) => (
        <Card key={key} label={getOptionLabel(t, 'PromptKey', key)}>
          <AppText variant="quote">{answer}</AppText>
        </Card>
      ))}
      <ProfileFacts profile={profile} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: GUTTERS.tab, paddingVertical: 12 },
});
