import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenParts';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { layout, Row } from '@/components/ui/Stacks';
import { TextAction } from '@/components/ui/TextAction';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/schema.generated';
import { useOwnProfile } from '@/context/MeContext';
import { useAction } from '@/hooks/useAction';
import type { Prompt } from '@/store/api/generated';
import { findLengthError } from '@/utils/errors';
import { getOptionLabel, listOptions } from '@/utils/options';

import { useProfileSave } from './useProfileSave';

/** Chooses a prompt and answers it. */
export function PromptScreen(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, isBusy } = useAction();
  const saveProfile = useProfileSave();
  const { prompts } = useOwnProfile().fields;
  const index = Number(useLocalSearchParams<{ index: string }>().index);
  const saved = prompts[index];
  const [key, setKey] = useState(saved?.key);
  const [answer, setAnswer] = useState(saved?.answer ?? '');
  const leaveScreen = useDiscardGuard(answer !== (saved?.answer ?? ''));
  const lengthError = findLengthError(t, answer, LIMITS.PromptAnswer);

  const replacePrompt = (...replacement: Prompt[]): void =>
    run(() =>
      saveProfile({
        prompts: [...prompts.slice(0, index), ...replacement, ...prompts.slice(index + 1)],
      }).then(leaveScreen),
    );

  const removePrompt = async (): Promise<void> => {
    const question = {
      title: t('profile.prompt.removeTitle'),
      description: t('profile.prompt.removeDescription'),
      confirmLabel: t('common.remove'),
    };
    if (await confirm({ ...question, icon: 'trash-outline', isDestructive: true })) replacePrompt();
  };

  if (!key) {
    const unusedOptions = listOptions(t, 'PromptKey').filter(
      ({ value }) => !prompts.some((prompt) => prompt !== saved && prompt.key === value),
    );
    return (
      <Screen>
        <Header title={t('profile.prompt.choose')} />
        <ScreenBody>
          <SettingsGroup>
            {unusedOptions.map(({ value, label }) => (
              <SettingsRow
                key={value}
                icon="chatbox-ellipses-outline"
                label={label}
                onPress={() => setKey(value)}
              />
            ))}
          </SettingsGroup>
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <FormScreen
      heading={getOptionLabel(t, 'PromptKey', key)}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={lengthError !== undefined}
          isBusy={isBusy}
          onPress={() => replacePrompt({ key, answer })}
        />
      }
    >
      <TextField
        label={t('profile.prompt.answer')}
        value={answer}
        errorText={answer ? lengthError : undefined}
        characterLimit={LIMITS.PromptAnswer.max}
        onChangeText={setAnswer}
        multiline
        autoFocus
      />
      <Row isWrapping style={layout.spread}>
        <TextAction
          icon="swap-horizontal"
          label={t('profile.prompt.change')}
          onPress={() => setKey(undefined)}
        />
        {saved && (
          <TextAction
            icon="trash-outline"
            color="error"
            label={t('common.remove')}
            onPress={() => void removePrompt()}
          />
        )}
      </Row>
    </FormScreen>
  );
}
