import type { TFunction } from 'i18next';

import type { Subscription } from '@/store/api/generated';
import { formatDate } from '@/utils/dates';

/** Says when Plus renews or ends. */
export function formatSubscription(
  t: TFunction,
  { status, endsAt, currentPeriodEnd = '' }: Subscription,
): string {
  if (!endsAt) return t('plans.renews', { date: formatDate(t, currentPeriodEnd) });
  return t(status === 'past_due' ? 'plans.paymentFailed' : 'plans.ends', { date: formatDate(t, endsAt) });
}
