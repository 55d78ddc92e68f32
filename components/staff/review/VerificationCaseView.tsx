import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { OptionCard } from '@/components/ui/OptionCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { api } from '@/store/api';
import type { RejectionReason } from '@/store/api/generated';
import { getOptionLabel, listOptions } from '@/utils/options';

import { CaseFallback, CaseLayout, DecisionButton } from '../caseParts';
import { CasePhotos } from '../CasePhotos';
import { type CaseProps, useCaseDecision } from '../useCaseDecision';
import { useShortcuts } from '../useShortcuts';
import { ZoomableImage } from '../ZoomableImage';

const REASON_ICONS: Record<RejectionReason, IconName> = {
  wrong_gesture: 'hand-left-outline',
  face_unclear: 'scan-outline',
  different_person: 'people-outline',
  not_live: 'phone-portrait-outline',
};

export function VerificationCaseView({ caseId, onClosed, onSkip }: CaseProps): ReactNode {
  const { t } = useTranslation();
  const query = api.useGetVerificationCaseQuery({ verificationId: caseId });
  const { sendDecision, isBusy } = useCaseDecision(onClosed);
  const [decideVerification] = api.useDecideVerificationMutation();
  const [reason, setReason] = useState<RejectionReason>();
  const reasons = listOptions(t, 'RejectionReason');
  useShortcuts(Object.fromEntries(reasons.map(({ value }, index) => [index + 1, () => setReason(value)])));
  if (!query.data) return <CaseFallback query={query} onClosed={onClosed} />;

  const { caseNumber, gesture, attemptNumber, createdAt, photoIds } = query.data;
  const casePath = `/staff/verifications/${caseId}`;
  const decideCase = (isApproved: boolean): void =>
    sendDecision(
      () =>
        decideVerification({
          verificationId: caseId,
          verificationDecision: { isApproved, reason: isApproved ? undefined : reason },
        }).unwrap(),
      t(isApproved ? 'staff.approved' : 'staff.rejected', { caseNumber }),
    );

  return (
    <CaseLayout
      title={getOptionLabel(t, 'Gesture', gesture)}
      subtitle={t('staff.verificationCase', { caseNumber, attemptNumber })}
      createdAt={createdAt}
      question={t('staff.verificationQuestion')}
      hint={t('staff.verificationHint')}
      onSkip={onSkip}
      left={
        <>
          <SectionLabel text={t('staff.selfie')} />
          <ZoomableImage path={`${casePath}/selfie`} label={t('staff.selfie')} aspectRatio={0.95} />
          <Note icon="lock-closed" text={t('staff.selfieDeletion')} />
        </>
      }
      right={
        <>
          <CasePhotos casePath={casePath} photoIds={photoIds} />
          <SectionLabel text={t('staff.chooseReason')} />
          {reasons.map(({ value, label }, index) => (
            <OptionCard
              key={value}
              icon={REASON_ICONS[value]}
              title={label}
              shortcutKey={String(index + 1)}
              isSelected={reason === value}
              onPress={() => setReason(value)}
            />
          ))}
        </>
      }
    >
      <DecisionButton
        shortcutKey="r"
        variant="destructive"
        label={t('staff.reject')}
        isDisabled={!reason || isBusy}
        onPress={() => decideCase(false)}
      />
      <DecisionButton
        shortcutKey="a"
        label={t('staff.approve')}
        isDisabled={photoIds.length === 0 || isBusy}
        onPress={() => decideCase(true)}
      />
    </CaseLayout>
  );
}
