import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getErrorText } from '@/utils/errors';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  title?: string;
  children?: ReactNode;
}

export function ErrorState({ error, onRetry, title, children }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState kolam="small" title={title ?? t('common.loadFailed')} description={getErrorText(t, error)}>
      <Button icon="refresh" label={t('common.retry')} onPress={() => void onRetry()} />
      {children}
    </EmptyState>
  );
}
