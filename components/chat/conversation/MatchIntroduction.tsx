import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { listReasons } from '@/components/profile/sharedTraits';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stacks';
import { api } from '@/store/api';
import type { MemberSummary } from '@/store/api/generated';

/** Fills a conversation that has no message yet with something to open on. */
export function MatchIntroduction({ member }: { member: MemberSummary }): ReactNode {
  const { t } = useTranslation();
  const profile = api.useFindMemberQuery(member.userId).data?.profile;
  const reasons = profile ? listReasons(t, profile.sharedTraits).slice(0, 2) : [];
  const quote = profile?.about || profile?.familyValues;
  return (
    <Column style={styles.introduction}>
      <View style={styles.avatar}>
        <Avatar hasRing photo={member.photo} size={132} />
      </View>
      <AppText role="heading" variant="subtitle" isCentered>
        {t('chat.matched', { name: member.displayName })}
      </AppText>
      <AppText color="secondary" isCentered>
        {reasons.map(({ text }) => text).join(' · ')}
      </AppText>
      {quote ? (
        <Card label={t('chat.inTheirWords')} style={styles.quote}>
          <AppText variant="header" weight="medium">{`“${quote}”`}</AppText>
        </Card>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center' },
  avatar: { alignItems: 'center', marginBottom: 10 },
  quote: { marginTop: 18 },
});
