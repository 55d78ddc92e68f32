import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/schema.generated';
import type { ReportDecision } from '@/store/api/generated';
import { convertToPlainText } from '@/utils/text';

const PRESET_DAY_COUNTS = [1, 7, 30, 90];

export function SuspendSheet({
  onSubmit,
  onClose,
}: {
  onSubmit: (decision: ReportDecision) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [daysText, setDaysText] = useState('7');
  const [isPermanent, setIsPermanent] = useState(false);
  const durationDays = Number(convertToPlainText(daysText));
  const { min, max } = LIMITS.SuspensionDays;
  const isValid =
    isPermanent || (Number.isInteger(durationDays) && durationDays >= min && durationDays <= max);

  const submitDecision = (): void => {
    onClose();
    onSubmit(isPermanent ? { action: 'suspend_permanently' } : { action: 'suspend', durationDays });
  };
  return (
    <Sheet
      title={t('staff.suspendTitle')}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          label={t('staff.suspendConfirm')}
          isDisabled={!isValid}
          onPress={submitDecision}
        />
      }
    >
      <AppText color="secondary">{t('staff.suspendDescription')}</AppText>
      {!isPermanent && (
        <>
          <TextField
            label={t('staff.dayCount')}
            value={daysText}
            errorText={isValid ? undefined : t('staff.dayRange', { min, max })}
            onChangeText={setDaysText}
            inputMode="numeric"
          />
          <ChipGroup
            options={PRESET_DAY_COUNTS.map((count) => ({
              value: String(count),
              label: t('staff.days', { count }),
            }))}
            values={[daysText]}
            maxCount={1}
            onChange={([value = '']) => setDaysText(value)}
          />
        </>
      )}
      <Card>
        <SwitchRow label={t('staff.permanent')} isOn={isPermanent} onChange={setIsPermanent} />
      </Card>
    </Sheet>
  );
}
