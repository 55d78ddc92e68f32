import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, layout, Row } from '@/components/ui/Stacks';
import { Touchable } from '@/components/ui/Touchable';
import type { MemberSummary } from '@/store/api/generated';
import { formatAge } from '@/utils/dates';

import { Avatar } from './Avatar';
import { NameLine } from './NameLine';

interface RequestCardProps {
  /** Undefined for someone who is no longer visible. */
  member: MemberSummary | undefined;
  text: string;
  createdAt: string;
  children: ReactNode;
}

/** Another member's request, with the buttons that answer it. */
export function RequestCard({ member, text, createdAt, children }: RequestCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Touchable
        disabled={!member}
        onPress={() => router.navigate(`/members/${member?.userId}`)}
        style={styles.summary}
      >
        <Avatar photo={member?.photo} />
        <Column gap={2} isFilling>
          <Row isWrapping gap={0} style={layout.spread}>
            <NameLine
              name={member?.displayName ?? t('common.hiddenMember')}
              age={member?.age}
              isVerified={member?.isVerified}
            />
            <AppText variant="caption" color="tertiary">
              {formatAge(t, createdAt)}
            </AppText>
          </Row>
          <AppText color="secondary">{text}</AppText>
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 12, marginBottom: 8 },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
});
