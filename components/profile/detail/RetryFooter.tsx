import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryStatus } from '@/components/common/QueryFallback';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { ScreenFooter } from '@/components/ui/ScreenParts';
import { getErrorText } from '@/utils/errors';

/** Replaces a profile's actions when the request for them has failed. */
export function RetryFooter({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return null;
  return (
    <ScreenFooter hasBorder>
      <Note isCentered icon="alert-circle" text={getErrorText(t, query.error)} />
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        isBusy={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </ScreenFooter>
  );
}
