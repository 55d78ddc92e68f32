import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { useSignOut } from './useSignOut';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  return <Button variant="tertiary" isCompact label={t('account.signOut.label')} onPress={useSignOut()} />;
}
