import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmDiscard } from '@/components/common/useDiscardGuard';
import { Button } from '@/components/ui/Button';
import { FieldButton } from '@/components/ui/FieldButton';
import { Note } from '@/components/ui/Note';
import { OptionCard } from '@/components/ui/OptionCard';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/schema.generated';
import { api } from '@/store/api';
import type { MemberReference, ReportReason } from '@/store/api/generated';
import { findLengthError, getErrorText } from '@/utils/errors';
import { getOptionLabel, listOptions } from '@/utils/options';

interface ReportSheetProps {
  target: MemberReference;
  onReported: () => void;
  onClose: () => void;
}

export function ReportSheet({ target, onReported, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState('');
  const [reportMember, { error, isLoading }] = api.useReportMemberMutation();
  const lengthError = findLengthError(t, note, LIMITS.ReportNote);

  const requestClose = async (): Promise<void> => {
    if (!note || (await confirmDiscard())) onClose();
  };
  const sendReport = async (chosenReason: ReportReason): Promise<void> => {
    if ((await reportMember({ reportInput: { target, reason: chosenReason, note } })).error) return;
    onClose();
    onReported();
  };

  return (
    <Sheet
      title={t('safety.report.title')}
      isGuarded={note !== ''}
      onClose={() => void requestClose()}
      footer={
        reason && (
          <Button
            label={t('safety.report.send')}
            isDisabled={lengthError !== undefined}
            isBusy={isLoading}
            onPress={() => void sendReport(reason)}
          />
        )
      }
    >
      <Note icon="lock-closed" text={t('safety.report.privacy')} />
      {reason ? (
        <>
          <FieldButton
            label={t('safety.report.reason')}
            value={getOptionLabel(t, 'ReportReason', reason)}
            onPress={() => setReason(undefined)}
          />
          <TextField
            label={t('safety.report.note')}
            value={note}
            errorText={lengthError ?? (error && getErrorText(t, error))}
            characterLimit={LIMITS.ReportNote.max}
            onChangeText={setNote}
            multiline
          />
        </>
      ) : (
        listOptions(t, 'ReportReason').map(({ value, label }) => (
          <OptionCard key={value} title={label} isSelected={false} onPress={() => setReason(value)} />
        ))
      )}
    </Sheet>
  );
}
