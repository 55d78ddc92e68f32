import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountryField } from '@/components/common/CountryField';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { formatIdentifier, maskIdentifier, normalizeIdentifier } from '@/utils/identifier';

import { useDenylistAdd } from './useDenylistAdd';

export function TypedEntrySheet({
  initialCountry,
  onClose,
}: {
  initialCountry: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { run, isBusy } = useAction();
  const addPeople = useDenylistAdd();
  const [input, setInput] = useState('');
  const [country, setCountry] = useState(initialCountry);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const identifier = normalizeIdentifier(input, country);

  const submitEntry = (): void => {
    setIsSubmitted(true);
    if (identifier)
      run(() => addPeople([{ label: maskIdentifier(identifier), identifiers: [identifier] }]).then(onClose));
  };
  return (
    <Sheet
      title={t('privacy.denylist.type')}
      onClose={onClose}
      footer={
        <Button label={t('privacy.denylist.add')} isDisabled={!input} isBusy={isBusy} onPress={submitEntry} />
      }
    >
      <TextField
        label={t('privacy.denylist.inputLabel')}
        value={input}
        errorText={isSubmitted && !identifier ? t('errors.invalid_identifier') : undefined}
        onChangeText={setInput}
        onSubmitEditing={submitEntry}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      {identifier && <Note icon="checkmark-circle" color="success" text={formatIdentifier(identifier)} />}
      {!/[@+]/.test(input) && (
        <CountryField label={t('privacy.denylist.country')} value={country} onChange={setCountry} />
      )}
    </Sheet>
  );
}
