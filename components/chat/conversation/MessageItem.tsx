import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Note } from '@/components/ui/Note';
import { Column, Row } from '@/components/ui/Stacks';
import { TextAction } from '@/components/ui/TextAction';
import { GUTTERS } from '@/constants/layout';
import type { ErrorCode } from '@/store/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { messageDequeued, messageRetried } from '@/store/slices/outbox';
import { formatDay, formatTime } from '@/utils/dates';

import { MessageBubble } from './MessageBubble';
import type { MessageRow } from './messageRows';

function RefusalNotice({ clientId, code }: { clientId: string; code: ErrorCode }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      <Note icon="alert-circle" color="error" text={`${t('chat.delivery.refused')} ${t(`errors.${code}`)}`} />
      <Row gap={20}>
        <TextAction
          color="secondary"
          label={t('common.remove')}
          onPress={() => dispatch(messageDequeued(clientId))}
        />
        <TextAction label={t('common.retry')} onPress={() => dispatch(messageRetried(clientId))} />
      </Row>
    </>
  );
}

/** A bubble with its day label above and its delivery state below. */
export const MessageItem = memo(function MessageItem({
  id,
  body,
  sentAt,
  isOwn,
  startsDay,
  startsGroup,
  deliveryState,
  refusalCode,
}: MessageRow): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={4} style={[styles.item, startsGroup && styles.groupStart, isOwn && styles.own]}>
      {startsDay && (
        <AppText variant="caption" color="tertiary" style={styles.day}>
          {formatDay(t, sentAt)}
        </AppText>
      )}
      <MessageBubble body={body} isOwn={isOwn} />
      {refusalCode && <RefusalNotice clientId={id} code={refusalCode} />}
      {deliveryState && !refusalCode && (
        <Note
          color="tertiary"
          icon={deliveryState === 'sending' ? 'time-outline' : undefined}
          text={t(`chat.delivery.${deliveryState}`, { time: formatTime(t, sentAt) })}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start', paddingTop: 4, paddingHorizontal: GUTTERS.tab },
  groupStart: { paddingTop: 12 },
  own: { alignItems: 'flex-end' },
  day: { alignSelf: 'center', marginBottom: 6 },
});
