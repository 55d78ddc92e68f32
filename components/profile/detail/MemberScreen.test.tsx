import { screen } from '@testing-library/react-native';

import { en } from '@/locales/en';
import type { ContactAction, MemberDetail, PrivacySettings } from '@/store/api/generated';
import { API_URL } from '@/test/FakeApi';
import { buildMemberDetail, buildPage, buildPhoto, buildPrivacy, buildProfile } from '@/test/fixtures';
import {
  openScreen,
  performAction,
  pressButton,
  pressControl,
  receiveEvents,
  typeText,
} from '@/test/interactions';
import { fakeApi } from '@/test/network';
import { listImages } from '@/test/queries';
import { renderApp } from '@/test/renderApp';
import { arrangeConversation, arrangeSession } from '@/test/scenarios';

const LOCKED_PROFILE = buildProfile({ photos: [buildPhoto({ id: undefined, variant: 'locked' })] });
const CLEAR_PROFILE = buildProfile({ photos: [buildPhoto({ variant: 'clear' })] });
const LIKE_ROUTE = 'PUT /members/kavin/like';

function serveMember(overrides?: Partial<MemberDetail>) {
  fakeApi.respond('GET /members/kavin', buildMemberDetail(overrides));
}

function renderMember(overrides?: Partial<MemberDetail>) {
  serveMember(overrides);
  return renderApp('/members/kavin');
}

beforeEach(() => arrangeSession());

test('Retry brings the actions of a profile from Discover that failed to load', async () => {
  fakeApi.respond('GET /discover', buildPage(buildProfile()));
  fakeApi.refuse('GET /members/kavin', 'internal');
  await renderApp('/discover');
  await openScreen('/members/kavin');
  serveMember();

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Like: Kavin' })).toBeEnabled();
});

describe('photos', () => {
  test.each([
    [true, 'memory-disk'],
    [false, 'memory'],
  ])(
    'a photo with isPublic %s is cached in %s, and its token stays out of the URL',
    async (isPublic, cachePolicy) => {
      await renderMember({ profile: buildProfile({ photos: [buildPhoto({ variant: 'clear', isPublic })] }) });

      expect(listImages()).toEqual([
        {
          uri: `${API_URL}/photos/photo-1?variant=clear&size=full`,
          headers: { Authorization: 'Bearer access-1' },
          cachePolicy,
        },
      ]);
    },
  );

  test('acceptance: a blurred photo turns clear on a match', async () => {
    arrangeConversation();
    await renderMember();
    expect(screen.getByLabelText('Blurred photo of Kavin')).toBeOnTheScreen();
    serveMember({ profile: CLEAR_PROFILE, isMatched: true });

    await receiveEvents({ type: 'match.created', userId: 'kavin', conversationId: 'chat-1' });
    await pressButton('Maybe later');

    expect(screen.getByLabelText('Photo of Kavin')).toBeOnTheScreen();
  });

  test('private photos can be requested', async () => {
    fakeApi.handle('PUT /members/kavin/photo-request', () =>
      serveMember({ profile: LOCKED_PROFILE, photoRequestAction: 'pending' }),
    );
    await renderMember({ profile: LOCKED_PROFILE, photoRequestAction: 'request' });

    await pressButton('Request private photos');

    expect(screen.getByText('You’ve asked. It’s up to Kavin now.')).toBeOnTheScreen();
  });

  test('acceptance: a revoked private photo is locked again on the open screen', async () => {
    await renderMember({ profile: CLEAR_PROFILE, photoRequestAction: 'granted' });
    serveMember({ profile: LOCKED_PROFILE });

    await receiveEvents({ type: 'member.changed', userId: 'kavin' });

    expect(screen.getByLabelText('Locked private photo of Kavin')).toBeOnTheScreen();
    expect(listImages()).toEqual([]);
  });
});

describe('writing first', () => {
  test.each<[ContactAction, number]>([
    ['send', 1],
    ['request', 1],
    ['pending', 0],
    ['none', 0],
  ])('contactAction "%s" gives %d message buttons', async (contactAction, expected) => {
    await renderMember({ contactAction });

    expect(screen.queryAllByRole('button', { name: /^Send message/ })).toHaveLength(expected);
  });

  test('a request that failed is retried with the same text and client id', async () => {
    fakeApi.refuse('POST /members/kavin/messages', 'internal');
    await renderMember({ contactAction: 'request' });
    await pressButton('Send message request');
    await typeText('Your message', 'Vanakkam');
    await pressButton('Send');

    await pressButton('Send');

    const [first, second] = fakeApi.listBodies('POST /members/kavin/messages');
    expect(first).toMatchObject({ body: 'Vanakkam' });
    expect(second).toEqual(first);
  });
});

describe('with a hiding option on', () => {
  async function pressLike(privacy: Partial<PrivacySettings>) {
    await arrangeSession({ privacy: buildPrivacy(privacy) });
    fakeApi.respond(LIKE_ROUTE, {});
    await renderMember();
    await pressButton('Like: Kavin');
  }

  test.each<[Partial<PrivacySettings>, 'unlisted' | 'shielded']>([
    [{ incognito: true }, 'unlisted'],
    [{ ghostMode: true }, 'unlisted'],
    [{ geoShield: 'city' }, 'shielded'],
    [{ denylistEntryCount: 1 }, 'shielded'],
  ])('%j explains what a like reveals before sending it', async (privacy, notice) => {
    await pressLike(privacy);

    expect(screen.getByText(en.privacy.reveal[notice])).toBeOnTheScreen();
    expect(fakeApi.listRequests(LIKE_ROUTE)).toEqual([]);
  });

  test.each([
    ['Continue', 1],
    ['Cancel', 0],
  ])('%s on the notice sends %d likes', async (label, expected) => {
    await pressLike({ incognito: true });

    await pressButton(label);

    expect(fakeApi.listRequests(LIKE_ROUTE)).toHaveLength(expected);
  });
});

describe('safety', () => {
  test('a profile that the server hides gives no reason', async () => {
    fakeApi.refuse('GET /members/kavin', 'not_found');

    await renderApp('/members/kavin');

    expect(screen.getByText(en.member.unavailable.title)).toBeOnTheScreen();
  });

  test('a report is sent with its reason, and offers a block', async () => {
    fakeApi.respond('POST /reports');
    await renderMember();
    await pressButton('Report');
    await pressControl('radio', 'Threat or outing');

    await pressButton('Send report');

    expect(fakeApi.listBodies('POST /reports')).toEqual([
      { target: { kind: 'member', id: 'kavin' }, reason: 'threat_or_outing', note: '' },
    ]);
    expect(screen.getByText(en.safety.report.offerBlock)).toBeOnTheScreen();
  });

  test('acceptance: a block removes the profile, once the server has confirmed it', async () => {
    const confirmBlock = fakeApi.defer('POST /blocks');
    await renderMember();
    await pressButton('Block');
    await pressButton('Block');
    expect(screen.getByText('Kavin')).toBeOnTheScreen();

    await performAction(confirmBlock);

    expect(screen.queryByText('Kavin')).toBeNull();
    expect(screen.getByText('Blocked')).toBeOnTheScreen();
  });
});
