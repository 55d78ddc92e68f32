import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DateInput } from '@/components/ui/DateInput';
import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import { Note } from '@/components/ui/Note';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { birthDateEntered } from '@/store/slices/auth';

import { useRestartSignIn } from './useRestartSignIn';

export function BirthDateScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const birthDate = useAppSelector((state) => state.auth.signUp?.birthDate ?? '');
  return (
    <FormScreen
      header={<Header onBack={useRestartSignIn()} />}
      heading={t('auth.birthDate.heading')}
      description={t('auth.birthDate.description')}
      footer={
        <>
          <Note isCentered icon="lock-closed" text={t('auth.birthDate.privacy')} />
          <Button
            label={t('common.continue')}
            isDisabled={!birthDate}
            onPress={() => router.navigate('/consent')}
          />
        </>
      }
    >
      <DateInput
        label={t('auth.birthDate.label')}
        value={birthDate}
        onChange={(date) => dispatch(birthDateEntered(date))}
      />
    </FormScreen>
  );
}
