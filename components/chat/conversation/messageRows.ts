import dayjs from 'dayjs';

import type { ErrorCode, Message } from '@/store/api/generated';
import type { OutboxMessage } from '@/store/slices/outbox';

type DeliveryState = 'sending' | 'sent' | 'read' | 'received';

/** A bubble's props. All are primitives, so an unchanged bubble does not render again. */
export interface MessageRow {
  /** An own message keeps its client id from the outbox onwards. */
  id: string;
  body: string;
  sentAt: string;
  isOwn: boolean;
  startsDay: boolean;
  startsGroup: boolean;
  deliveryState?: DeliveryState;
  refusalCode?: ErrorCode;
}

function getDeliveryState({ isOwn, readAt }: Message): DeliveryState {
  if (!isOwn) return 'received';
  return readAt ? 'read' : 'sent';
}

/** Merges the history, given newest first, with the outbox into rows from oldest to newest. */
export function buildMessageRows(history: Message[], outbox: OutboxMessage[]): MessageRow[] {
  const unsent = outbox.filter(({ clientId }) => !history.some((message) => message.clientId === clientId));
  const rows = [
    ...history
      .map((message, index) => ({
        id: message.clientId ?? message.id,
        body: message.body,
        sentAt: message.sentAt,
        isOwn: message.isOwn,
        deliveryState: index === 0 && unsent.length === 0 ? getDeliveryState(message) : undefined,
      }))
      .reverse(),
    ...unsent.map(({ clientId, body, createdAt, refusalCode }) => ({
      id: clientId,
      body,
      sentAt: createdAt,
      isOwn: true,
      deliveryState: 'sending' as const,
      refusalCode,
    })),
  ];

  let dayEndMs = 0;
  return rows.map((row, index) => {
    const startsDay = Date.parse(row.sentAt) > dayEndMs;
    if (startsDay) dayEndMs = dayjs(row.sentAt).endOf('day').valueOf();
    return { ...row, startsDay, startsGroup: startsDay || rows[index - 1]?.isOwn !== row.isOwn };
  });
}
