import { screen } from '@testing-library/react-native';

import { en } from '@/locales/en';
import { device } from '@/test/device';
import { buildPage, buildPrivacy, buildProfile } from '@/test/fixtures';
import {
  advanceTime,
  changeAppState,
  moveSlider,
  pressButton,
  pressControl,
  pullToRefresh,
  receiveEvents,
} from '@/test/interactions';
import { fakeApi } from '@/test/network';
import { getPathname, renderApp, restartApp } from '@/test/renderApp';
import { arrangeConversation, arrangeSession } from '@/test/scenarios';

const COLLAPSE_MS = 300;

async function answerCard(label: string) {
  await pressButton(label);
  await advanceTime(COLLAPSE_MS);
}

function getLastQuery() {
  return fakeApi.listRequests('GET /discover').at(-1)?.query;
}

async function applyVerifiedFilter() {
  await pressButton('Filters');
  await pressControl('switch', 'Verified profiles only');
  await pressButton('Apply');
}

beforeEach(async () => {
  await arrangeSession();
  fakeApi.respond('GET /discover', buildPage(buildProfile()));
});

describe('the list', () => {
  test('a card shows the name, badge, distance and what the two share', async () => {
    const profile = buildProfile({
      isVerified: true,
      distanceKm: 12,
      sharedTraits: { languages: [], heritageRegions: ['jaffna'] },
    });
    fakeApi.respond('GET /discover', buildPage(profile));

    await renderApp();

    expect(screen.getByRole('link', { name: /Kavin/ })).toHaveTextContent(
      /Kavin, 31.*Toronto · 12 km.*Jaffna roots/,
    );
    expect(screen.getByLabelText('Verified')).toBeOnTheScreen();
  });

  test('an empty page is followed by the next one', async () => {
    fakeApi.respond('GET /discover', { items: [], nextCursor: 'next' });
    fakeApi.respond('GET /discover?cursor=next', buildPage(buildProfile()));

    await renderApp();

    expect(screen.getByText('Kavin')).toBeOnTheScreen();
  });

  test('pulling down loads the list again', async () => {
    await renderApp();
    fakeApi.respond('GET /discover', buildPage(buildProfile({ userId: 'arul', displayName: 'Arul' })));

    await pullToRefresh();

    expect(screen.getByText('Arul')).toBeOnTheScreen();
  });

  test.each([
    [5, 1],
    [31, 2],
  ])('after %d minutes in the background, the list has been loaded %d times', async (minutes, expected) => {
    await renderApp();
    await changeAppState('background');
    jest.setSystemTime(Date.now() + minutes * 60_000);

    await changeAppState('active');

    expect(fakeApi.listRequests('GET /discover')).toHaveLength(expected);
  });

  test('a request that times out offers Retry', async () => {
    fakeApi.defer('GET /discover');
    await renderApp();
    await advanceTime(15_000);
    fakeApi.respond('GET /discover', buildPage(buildProfile()));

    await pressButton('Retry');

    expect(screen.getByText('Kavin')).toBeOnTheScreen();
  });

  test.each([
    ['You’re paused', { privacy: buildPrivacy({ paused: true }) }],
    ['You’re hidden', { photos: [] }],
  ])('a member who is told "%s" cannot browse', async (heading, account) => {
    await arrangeSession(account);

    await renderApp();

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
    expect(fakeApi.listRequests('GET /discover')).toEqual([]);
  });
});

describe('Like and Pass', () => {
  test.each([
    ['Like', 'PUT /members/kavin/like'],
    ['Pass', 'PUT /members/kavin/pass'],
  ] as const)('%s removes the card before the server answers', async (label, route) => {
    fakeApi.defer(route);
    await renderApp();

    await answerCard(`${label}: Kavin`);

    expect(screen.queryByText('Kavin')).toBeNull();
    expect(fakeApi.listRequests(route)).toHaveLength(1);
  });

  test('with reduced motion, the card goes without its animation', async () => {
    device.isMotionReduced = true;
    fakeApi.respond('PUT /members/kavin/pass');
    await renderApp();

    await pressButton('Pass: Kavin');

    expect(screen.queryByText('Kavin')).toBeNull();
  });

  test('a refused like brings the card back and says why', async () => {
    fakeApi.refuse('PUT /members/kavin/like', 'rate_limited');
    await renderApp();

    await answerCard('Like: Kavin');

    expect(screen.getByText('Kavin')).toBeOnTheScreen();
    expect(screen.getByText(en.errors.rate_limited)).toBeOnTheScreen();
  });

  test('Undo brings back the last pass', async () => {
    fakeApi.respond('PUT /members/kavin/pass');
    fakeApi.respond('DELETE /members/kavin/pass');
    await renderApp();
    await answerCard('Pass: Kavin');

    await pressButton('Undo');

    expect(screen.getByText('Kavin')).toBeOnTheScreen();
    expect(fakeApi.listRequests('DELETE /members/kavin/pass')).toHaveLength(1);
  });

  test('a match that the response and the socket both report is announced once', async () => {
    arrangeConversation();
    fakeApi.respond('PUT /members/kavin/like', { conversationId: 'chat-1' });
    await renderApp();
    await answerCard('Like: Kavin');
    await pressButton('Maybe later');

    await receiveEvents({ type: 'match.created', userId: 'kavin', conversationId: 'chat-1' });

    expect(getPathname()).toBe('/discover');
  });
});

describe('filters', () => {
  test('the default is worldwide and all ages', async () => {
    await renderApp();

    expect(getLastQuery()).toEqual({});
  });

  test('only the chosen filters are sent, with lists joined by commas', async () => {
    await renderApp();
    await pressButton('Filters');
    await moveSlider('Age: From', 25);
    await pressControl('switch', 'Look worldwide');
    await pressControl('checkbox', 'Marriage');
    await pressControl('checkbox', 'Long-term');

    await pressButton('Apply');

    expect(getLastQuery()).toEqual({ minAge: '25', maxDistanceKm: '100', intents: 'marriage,long_term' });
  });

  test('filters survive a restart', async () => {
    await renderApp();
    await applyVerifiedFilter();
    fakeApi.requests.length = 0;

    await restartApp();

    expect(getLastQuery()).toEqual({ verifiedOnly: 'true' });
  });

  test('Widen filters clears the filters that match no one', async () => {
    fakeApi.respond('GET /discover?verifiedOnly=true', buildPage());
    await renderApp();
    await applyVerifiedFilter();

    await pressButton('Widen filters');

    expect(screen.getByText('Kavin')).toBeOnTheScreen();
  });
});
