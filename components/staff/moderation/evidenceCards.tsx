import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MessageBubble } from '@/components/chat/conversation/MessageBubble';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { Column, Row } from '@/components/ui/Stacks';
import { Tag } from '@/components/ui/Tag';
import { TitleBlock } from '@/components/ui/TitleBlock';
import type { EarlierReport, ReportEvidence } from '@/store/api/generated';
import { formatDate, formatDay, formatTime } from '@/utils/dates';
import { getOptionLabel } from '@/utils/options';

export function MessageEvidence({
  evidence: { messages, displayName },
}: {
  evidence: ReportEvidence;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card label={t('staff.messages')}>
      {messages.length === 0 && <AppText color="secondary">{t('staff.noMessages')}</AppText>}
      {messages.map(({ isFromTarget, body, sentAt }, index) => (
        <Column key={index} gap={2} style={isFromTarget ? styles.fromTarget : styles.fromReporter}>
          <Note
            color="tertiary"
            text={`${isFromTarget ? displayName : t('staff.reporter')} · ${formatDay(t, sentAt)} ${formatTime(t, sentAt)}`}
          />
          <MessageBubble body={body} isOwn={!isFromTarget} />
        </Column>
      ))}
    </Card>
  );
}

export function ProfileEvidence({ evidence }: { evidence: ReportEvidence }): ReactNode {
  const { t } = useTranslation();
  const { displayName, age, cityName, occupation, familyValues, about, prompts } = evidence;
  const texts = [
    familyValues,
    about,
    ...prompts.map(({ key, answer }) => `${getOptionLabel(t, 'PromptKey', key)}: ${answer}`),
  ];
  return (
    <Card label={t('staff.profileSnapshot')}>
      <AppText variant="header">
        {[`${displayName}, ${age}`, cityName, occupation].filter(Boolean).join(' · ')}
      </AppText>
      {texts.filter(Boolean).map((text, index) => (
        <AppText key={index} color="secondary">
          {text}
        </AppText>
      ))}
    </Card>
  );
}

export function EarlierReports({ reports }: { reports: EarlierReport[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card label={t('staff.earlierReports')} value={String(reports.length)}>
      {reports.map(({ caseNumber, reason, state, createdAt }) => (
        <Row key={caseNumber}>
          <TitleBlock
            weight="medium"
            title={getOptionLabel(t, 'ReportReason', reason)}
            description={`R-${caseNumber} · ${formatDate(t, createdAt)}`}
          />
          <Tag color={state === 'actioned' ? 'error' : 'text'} text={t(`staff.reportState.${state}`)} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fromTarget: { alignItems: 'flex-start' },
  fromReporter: { alignItems: 'flex-end' },
});
