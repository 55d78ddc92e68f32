import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import type { Option } from '@/utils/options';

import { Button } from './Button';
import { ChipGroup } from './ChipGroup';
import { Note } from './Note';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  initialValues: Value[];
  maxCount?: number;
  /** The sheet stays open, with the choice kept, when the returned promise rejects. */
  onSubmit: (values: Value[]) => unknown;
  onClose: () => void;
}

export function ChoiceSheet<Value extends string>({
  title,
  options,
  initialValues,
  maxCount,
  onSubmit,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [values, setValues] = useState(initialValues);
  const { run, isBusy } = useAction();
  const submitValues = async (): Promise<void> => {
    await onSubmit(values);
    onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} isBusy={isBusy} onPress={() => run(submitValues)} />}
    >
      {maxCount !== undefined && maxCount > 1 && <Note text={t('common.chooseUpTo', { max: maxCount })} />}
      <ChipGroup options={options} values={values} maxCount={maxCount} onChange={setValues} />
    </Sheet>
  );
}
