import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';

import { useRefetchOnSync } from '@/hooks/useConnection';
import { api } from '@/store/api';
import { listItems } from '@/store/api/lists';

import { TAB_NAMES, TabBar } from './TabBar';
import { usePushRegistration } from './usePushRegistration';

export function TabsLayout(): ReactNode {
  // Loading these here keeps the badges live, and caches Likes and Chats for offline use before they are opened.
  useRefetchOnSync(api.useGetCountsQuery().refetch);
  api.useReceivedLikesInfiniteQuery();
  const newMatches = api.useConversationsInfiniteQuery('new_matches');
  const conversations = api.useConversationsInfiniteQuery('started');
  usePushRegistration(listItems(newMatches.data).length + listItems(conversations.data).length > 0);

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
