import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { messageDraftChanged } from '@/store/slices/drafts';

/** Unsent text that survives leaving the screen and a restart. */
export function useMessageDraft(key: string): [string, (text: string) => void] {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.drafts.messages[key] ?? '');
  return [draft, (text) => dispatch(messageDraftChanged({ key, text }))];
}
