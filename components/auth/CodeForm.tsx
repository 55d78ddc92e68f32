import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import { Note } from '@/components/ui/Note';
import { layout, Row } from '@/components/ui/Stacks';
import { TextAction } from '@/components/ui/TextAction';
import { useAction } from '@/hooks/useAction';
import { useBackButton } from '@/hooks/useBackButton';
import type { CodeVerification } from '@/store/api/generated';
import type { PendingCode } from '@/store/slices/auth';
import { getErrorText } from '@/utils/errors';
import { formatIdentifier } from '@/utils/identifier';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { useCodeRequest } from './useCodeRequest';

const RESEND_DELAY_SECONDS = 30;

interface CodeFormProps {
  pendingCode: PendingCode;
  onSubmit: (verification: CodeVerification) => Promise<void>;
  onResent: (pendingCode: PendingCode) => void;
  onBack: () => void;
}

function useSecondsSince(startMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(Math.floor((nowMs - startMs) / 1000), 0);
}

export function CodeForm({
  pendingCode: { identifier, kind, sentAtMs },
  onSubmit,
  onResent,
  onBack,
}: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const requestCode = useCodeRequest();
  const submission = useAction();
  const resending = useAction();
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const remainingSeconds = RESEND_DELAY_SECONDS - useSecondsSince(sentAtMs);
  useBackButton(onBack);

  const submitCode = (fullCode: string): void =>
    submission.run(() =>
      onSubmit({ identifier, code: fullCode }).catch((error: unknown) =>
        setErrorText(getErrorText(t, error)),
      ),
    );

  const changeCode = (newCode: string): void => {
    setCode(newCode);
    setErrorText(undefined);
    if (newCode.length === CODE_LENGTH && newCode !== code) submitCode(newCode);
  };

  const resendCode = async (): Promise<void> => {
    onResent(await requestCode(identifier));
    changeCode('');
  };

  return (
    <FormScreen
      header={<Header onBack={onBack} />}
      heading={t('auth.code.heading')}
      description={t('auth.code.sentTo', { identifier: formatIdentifier(identifier) })}
      footer={
        <>
          <Note isCentered icon="lock-closed" text={t(`auth.${kind}.privacy`)} />
          <Button
            label={t('common.continue')}
            isDisabled={code.length < CODE_LENGTH}
            isBusy={submission.isBusy}
            onPress={() => submitCode(code)}
          />
        </>
      }
    >
      <CodeInput value={code} hasError={errorText !== undefined} onChange={changeCode} />
      {errorText !== undefined && <Note icon="alert-circle" color="error" text={errorText} />}
      <Row isWrapping style={layout.spread}>
        <TextAction
          label={
            remainingSeconds > 0
              ? t('auth.code.resendIn', { seconds: String(remainingSeconds).padStart(2, '0') })
              : t('auth.code.resend')
          }
          isDisabled={remainingSeconds > 0 || resending.isBusy}
          onPress={() => resending.run(resendCode, t('auth.code.resent'))}
        />
        <TextAction label={t(`auth.${kind}.wrong`)} onPress={onBack} />
      </Row>
    </FormScreen>
  );
}
