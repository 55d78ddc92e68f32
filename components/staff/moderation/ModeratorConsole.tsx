import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { api } from '@/store/api';
import { getOptionLabel } from '@/utils/options';

import { CaseQueue, QUEUE_POLLING } from '../CaseQueue';
import { ConsoleFrame } from '../ConsoleFrame';
import { ReportCaseView } from './ReportCaseView';
import { SuspensionList } from './SuspensionList';

const VIEWS = ['reports', 'suspensions'] as const;

export function ModeratorConsole(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('reports');
  const query = api.useReportQueueInfiniteQuery(undefined, QUEUE_POLLING);
  const options = VIEWS.map((value) => ({ value, label: t(`staff.${value}`) }));
  return (
    <ConsoleFrame
      staffRole="moderator"
      decidedTodayCount={query.data?.pages[0]?.decidedTodayCount}
      tabs={
        <SegmentedControl label={t('staff.moderator')} options={options} value={view} onChange={setView} />
      }
    >
      {view === 'reports' ? (
        <CaseQueue
          query={query}
          casePrefix="R"
          describeItem={({ reason }) => getOptionLabel(t, 'ReportReason', reason)}
          CaseView={ReportCaseView}
        />
      ) : (
        <SuspensionList />
      )}
    </ConsoleFrame>
  );
}
