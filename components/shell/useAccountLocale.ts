import { useEffect } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { api } from '@/store/api';
import { selectMe } from '@/store/api/selectors';
import { useAppSelector } from '@/store/hooks';

/** Keeps the language of the member's pushes the same as the app's. */
export function useAccountLocale(): void {
  const locale = useLocale();
  const accountLocale = useAppSelector((state) => selectMe(state)?.locale);
  const [updateAccount] = api.useUpdateAccountMutation();
  useEffect(() => {
    if (accountLocale && accountLocale !== locale) void updateAccount({ accountUpdate: { locale } });
  }, [accountLocale, locale, updateAccount]);
}
