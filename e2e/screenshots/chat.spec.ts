import { LIMITS } from '@/constants/schema.generated';
import type { ConversationPage } from '@/store/api/generated';

import type { Account } from '../support/Account';
import { createMatch, createMember, type MemberOptions } from '../support/members';
import { type DemoName, getDemoAccount } from './demoLogins';
import { LONG_MEMBER, repeatToLength } from './longProfile';
import { captureScreens, captureStates, getNetworkStates, type Scene } from './scenes';

const CHATS: Scene = { demo: 'yalini', path: '/chats' };
const KAJAN: MemberOptions = {
  profile: { displayName: 'Kajan' },
  photos: { 'man-12-b': 'blurred_until_match' },
};

function getNewMatchScene(demo: DemoName, route: string): Scene {
  return {
    demo,
    async arrange() {
      const { items } = await getDemoAccount(demo).sendRequest<ConversationPage>(
        'GET',
        '/conversations?section=new_matches',
      );
      return { path: `/${route}/${items[0]?.id}` };
    },
  };
}

/** Opening a conversation marks it read, so these scenes leave the demo members' chats alone. */
function getConversationScene(
  own: MemberOptions,
  other: MemberOptions,
  arrangeHistory?: (account: Account, partner: Account) => Promise<unknown>,
): Scene {
  return {
    async arrange() {
      const [account, partner] = await Promise.all([createMember(own), createMember(other)]);
      const conversationId = await createMatch(account, partner);
      await arrangeHistory?.(account, partner);
      return { account, path: `/conversations/${conversationId}` };
    },
  };
}

async function exchangeMessages(account: Account, partner: Account): Promise<void> {
  await account.sendMessage(partner, 'வணக்கம் Kajan! Do you really make your own idiyappam?');
  await partner.sendMessage(account, 'Every Sunday. The sothi still needs work.');
  await partner.sendMessage(account, 'அம்மா கைப்பக்குவம் இன்னும் வரவில்லை!');
  await account.sendMessage(partner, 'Honest answer. I like that.');
  await partner.sendMessage(account, 'Found a place in Markham that does proper filter coffee.');
  await partner.sendMessage(account, 'சனிக்கிழமை சந்திக்கலாமா?');
}

const CONVERSATION = getConversationScene({}, KAJAN, exchangeMessages);
const LONG_CONVERSATION = getConversationScene({}, LONG_MEMBER, (account, partner) =>
  partner.sendMessage(account, repeatToLength(LIMITS.MessageBody.max)),
);

captureScreens({
  chats: CHATS,
  match: getNewMatchScene('yalini', 'match'),
  conversation: CONVERSATION,
  'conversation-waiting': getNewMatchScene('senthuran', 'conversations'),
  'conversation-first-move': getConversationScene({ privacy: { firstMove: true } }, KAJAN),
});

captureStates({
  ...getNetworkStates('chats', CHATS, '/conversations', '/message-requests'),
  ...getNetworkStates('conversation', CONVERSATION, '/conversations/*/messages'),
  'conversation-sending': {
    ...CONVERSATION,
    async act(app) {
      await app.findText('Honest answer').waitFor();
      await app.fill('chat.messageLabel', 'கண்டிப்பா! Is 11 too early?');
      await app.setOffline(true);
      await app.press('chat.send');
    },
  },
  'conversation-menu': { ...CONVERSATION, act: (app) => app.press('common.more') },
  'conversation-ended': getConversationScene({}, KAJAN, (account, partner) =>
    exchangeMessages(account, partner).then(() => partner.sendRequest('DELETE', '/me')),
  ),
  'conversation-own-rule': getConversationScene(
    { privacy: { contactRule: 'verified' } },
    { ...KAJAN, privacy: { contactRule: 'approved_requests' } },
  ),
  'conversation-longest': {
    ...LONG_CONVERSATION,
    act: (app) => app.fill('chat.messageLabel', repeatToLength(2100)),
  },
  'chats-longest': { ...LONG_CONVERSATION, act: (app) => app.page.goto('/chats') },
  'chats-paused': {
    path: '/chats',
    arrange: async () => ({ account: await createMember({ privacy: { paused: true } }) }),
  },
  'chats-empty': { path: '/chats', arrange: async () => ({ account: await createMember() }) },
});
