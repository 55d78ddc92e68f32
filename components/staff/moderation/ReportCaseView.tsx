import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '@/components/common/useConfirmedAction';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { useOverlays } from '@/context/OverlayContext';
import { api } from '@/store/api';
import type { ReportDecision } from '@/store/api/generated';
import { getOptionLabel } from '@/utils/options';

import { CaseFallback, CaseLayout, DecisionButton } from '../caseParts';
import { CasePhotos } from '../CasePhotos';
import { type CaseProps, useCaseDecision } from '../useCaseDecision';
import { EarlierReports, MessageEvidence, ProfileEvidence } from './evidenceCards';
import { SuspendSheet } from './SuspendSheet';

export function ReportCaseView({ caseId: reportId, onClosed, onSkip }: CaseProps): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const confirmAndRun = useConfirmedAction();
  const query = api.useGetReportCaseQuery({ reportId });
  const { sendDecision, isBusy } = useCaseDecision(onClosed);
  const [decideReport] = api.useDecideReportMutation();
  const [removeReportPhoto] = api.useRemoveReportPhotoMutation();
  if (!query.data) return <CaseFallback query={query} onClosed={onClosed} />;

  const { caseNumber, reason, note, createdAt, targetStatus, evidence, photoIds, earlierReports } =
    query.data;
  const decideCase = (reportDecision: ReportDecision): void =>
    sendDecision(
      () => decideReport({ reportId, reportDecision }).unwrap(),
      t(reportDecision.action === 'dismiss' ? 'staff.dismissed' : 'staff.suspended', { caseNumber }),
    );

  const confirmRemoval = (photoId: string): void =>
    confirmAndRun(
      {
        icon: 'trash-outline',
        title: t('photos.remove.title'),
        description: t('staff.removePhotoDescription'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      },
      () => removeReportPhoto({ reportId, photoId }).unwrap(),
      t('photos.remove.done'),
    );

  return (
    <CaseLayout
      title={getOptionLabel(t, 'ReportReason', reason)}
      subtitle={`R-${caseNumber} · ${t(`staff.accountStatus.${targetStatus}`)}`}
      createdAt={createdAt}
      question={t('staff.reportQuestion')}
      hint={t('staff.reportHint')}
      onSkip={onSkip}
      left={
        <>
          {note !== '' && (
            <Card label={t('staff.reporterNote')}>
              <AppText>{note}</AppText>
            </Card>
          )}
          {evidence ? <MessageEvidence evidence={evidence} /> : <Note text={t('staff.evidenceErased')} />}
          <EarlierReports reports={earlierReports} />
        </>
      }
      right={
        <>
          <CasePhotos
            casePath={`/staff/reports/${reportId}`}
            photoIds={photoIds}
            onRemove={(photoId) => confirmRemoval(photoId)}
          />
          {evidence && <ProfileEvidence evidence={evidence} />}
        </>
      }
    >
      <DecisionButton
        shortcutKey="d"
        variant="secondary"
        label={t('staff.dismiss')}
        isDisabled={isBusy}
        onPress={() => decideCase({ action: 'dismiss' })}
      />
      <DecisionButton
        shortcutKey="x"
        label={t('staff.suspend')}
        isDisabled={isBusy}
        onPress={() => showOverlay((close) => <SuspendSheet onSubmit={decideCase} onClose={close} />)}
      />
    </CaseLayout>
  );
}
