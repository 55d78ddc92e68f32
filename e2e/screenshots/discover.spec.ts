import type { DiscoverPage } from '@/store/api/generated';

import type { AppPage } from '../support/AppPage';
import { getFilterState } from '../support/fixtures';
import { createMember } from '../support/members';
import { getDemoAccount } from './demoLogins';
import { LONG_MEMBER } from './longProfile';
import { captureScreens, captureStates, getNetworkStates, type Scene } from './scenes';

const DISCOVER: Scene = { demo: 'senthuran', path: '/discover' };
const LIKES: Scene = { demo: 'yalini', path: '/likes' };

function getMemberScene(name: string, act?: Scene['act']): Scene {
  return {
    demo: 'senthuran',
    act,
    async arrange() {
      const { items } = await getDemoAccount('senthuran').sendRequest<DiscoverPage>('GET', '/discover');
      return { path: `/members/${items.find(({ displayName }) => displayName === name)?.userId}` };
    },
  };
}

function scrollToEnd(app: AppPage): Promise<void> {
  return app.findControl('button', app.t('safety.block.label')).scrollIntoViewIfNeeded();
}

async function openReport(app: AppPage): Promise<void> {
  await app.press('safety.report.label');
}

const arrangeLongMembers: Scene['arrange'] = async () => {
  const [account, other] = await Promise.all([createMember(LONG_MEMBER), createMember(LONG_MEMBER)]);
  return { account, path: `/members/${other.userId}` };
};

captureScreens({
  discover: DISCOVER,
  'discover-shielded': { demo: 'yalini' },
  'discover-blurred': { ...DISCOVER, storedState: getFilterState({ heritageRegions: ['vanni'] }) },
  'discover-empty': { ...DISCOVER, storedState: getFilterState({ minAge: 60, maxDistanceKm: 5 }) },
  filters: {
    ...DISCOVER,
    storedState: getFilterState({
      minAge: 26,
      maxAge: 34,
      maxDistanceKm: 150,
      intents: ['marriage', 'long_term'],
      languages: ['ta'],
    }),
    act: (app) => app.press('discover.filters.open'),
  },
  member: getMemberScene('Abirami'),
  'member-scrolled': getMemberScene('Abirami', scrollToEnd),
  'message-request': getMemberScene('Thulasi', (app) => app.press('chat.sendRequest')),
  report: getMemberScene('Abirami', openReport),
  likes: LIKES,
  'likes-plus': { ...LIKES, demo: 'senthuran' },
  'like-masked': { ...LIKES, act: (app) => app.page.getByRole('link').first().click() },
});

captureStates({
  ...getNetworkStates('discover', DISCOVER, '/discover'),
  ...getNetworkStates('member', getMemberScene('Abirami'), '/members/'),
  ...getNetworkStates('likes', LIKES, '/likes'),
  'discover-paused': {
    arrange: async () => ({ account: await createMember({ privacy: { paused: true } }) }),
  },
  'discover-details-offer': {
    arrange: async () => ({ account: await createMember({ profile: { heritageRegions: [] } }) }),
  },
  'discover-reveal-notice': { demo: 'yalini', act: (app) => app.press('discover.like') },
  'discover-longest': {
    storedState: getFilterState({ languages: ['ar'] }),
    arrange: async () => ({ ...(await arrangeLongMembers()), path: '/' }),
  },
  'filters-country': {
    ...DISCOVER,
    act: (app) => app.press('discover.filters.open').then(() => app.press('common.country')),
  },
  'member-longest': { arrange: arrangeLongMembers },
  'member-longest-scrolled': { arrange: arrangeLongMembers, act: scrollToEnd },
  'member-unavailable': { demo: 'yalini', path: '/members/00000000-0000-4000-8000-000000000000' },
  'report-note': getMemberScene('Abirami', (app) =>
    openReport(app).then(() => app.press('options.ReportReason.scam', 'radio')),
  ),
  'block-confirmation': getMemberScene('Abirami', (app) => app.press('safety.block.label')),
  'likes-empty': { path: '/likes', arrange: async () => ({ account: await createMember() }) },
});
