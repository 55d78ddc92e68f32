import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/store/api';
import { getOptionLabel } from '@/utils/options';

import { CaseQueue, QUEUE_POLLING } from '../CaseQueue';
import { ConsoleFrame } from '../ConsoleFrame';
import { VerificationCaseView } from './VerificationCaseView';

export function ReviewerConsole(): ReactNode {
  const { t } = useTranslation();
  const query = api.useVerificationQueueInfiniteQuery(undefined, QUEUE_POLLING);
  return (
    <ConsoleFrame staffRole="reviewer" decidedTodayCount={query.data?.pages[0]?.decidedTodayCount}>
      <CaseQueue
        query={query}
        casePrefix="V"
        describeItem={({ gesture }) => getOptionLabel(t, 'Gesture', gesture)}
        CaseView={VerificationCaseView}
      />
    </ConsoleFrame>
  );
}
