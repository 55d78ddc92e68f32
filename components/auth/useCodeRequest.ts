import { useLocale } from '@/hooks/useLocale';
import { api } from '@/store/api';
import type { PendingCode } from '@/store/slices/auth';

/** Returns a function that sends a one-time code and resolves to what the code form needs. */
export function useCodeRequest(): (identifier: string) => Promise<PendingCode> {
  const locale = useLocale();
  const [requestCode] = api.useRequestCodeMutation();
  return async (identifier) => {
    const delivery = await requestCode({ codeRequest: { identifier, locale } }).unwrap();
    return { ...delivery, sentAtMs: Date.now() };
  };
}
