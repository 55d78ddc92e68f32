import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/context/OverlayContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { matchAnnounced } from '@/store/slices/matches';

const BROWSING_PATH = /^\/(discover|likes|chats|profile|members|received-likes)\b/;

/** Opens the match screen for a new match. A member who is busy with something else gets a toast instead. */
export function useMatchAnnouncement(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useOverlays();
  const pathname = usePathname();
  const conversationId = useAppSelector((state) => state.matches.unannouncedConversationId);

  useEffect(() => {
    if (!conversationId) return;
    dispatch(matchAnnounced());
    const openMatch = (): void => router.navigate(`/match/${conversationId}`);
    if (BROWSING_PATH.test(pathname)) openMatch();
    else showToast({ text: t('match.toast'), action: { label: t('match.open'), onPress: openMatch } });
  }, [conversationId, dispatch, pathname, showToast, t]);
}
