import { screen } from '@testing-library/react-native';

import { en } from '@/locales/en';
import type {
  ReportCase,
  ReportQueueItem,
  VerificationCase,
  VerificationQueueItem,
} from '@/store/api/generated';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { fakeApi } from '@/test/network';
import { listImages } from '@/test/queries';
import { getPathname, renderApp } from '@/test/renderApp';
import { arrangeSession } from '@/test/scenarios';

const CREATED_AT = '2030-03-14T12:00:00';

function buildQueue<Item>(...items: Item[]) {
  return { items, totalCount: items.length, decidedTodayCount: 0 };
}

test('a member cannot open the consoles', async () => {
  await arrangeSession();

  await renderApp('/staff');

  expect(getPathname()).toBe('/discover');
});

describe('the reviewer console', () => {
  const DECISION_ROUTE = 'PUT /staff/verifications/case-1/decision';

  beforeEach(async () => {
    await arrangeSession({ role: 'reviewer', profile: undefined });
    const cases = [1, 2].map((caseNumber): VerificationCase & VerificationQueueItem => ({
      id: `case-${caseNumber}`,
      caseNumber,
      gesture: 'right_fist',
      createdAt: CREATED_AT,
      attemptNumber: 1,
      photoIds: ['photo-1'],
      isOpenedByColleague: false,
    }));
    fakeApi.respond('GET /staff/verifications', buildQueue(...cases));
    cases.forEach((item) => fakeApi.respond(`GET /staff/verifications/${item.id}`, item));
    fakeApi.respond(DECISION_ROUTE);
    await renderApp();
  });

  test('keeps the selfie and the photos off the disk', () => {
    expect(listImages().map(({ cachePolicy }) => cachePolicy)).toEqual(['memory', 'memory']);
  });

  test('sends a rejection with its reason', async () => {
    await pressControl('radio', en.options.RejectionReason.wrong_gesture);

    await pressButton('Reject');

    expect(fakeApi.listBodies(DECISION_ROUTE)).toEqual([{ isApproved: false, reason: 'wrong_gesture' }]);
  });

  test('moves on when a colleague decided first', async () => {
    fakeApi.refuse(DECISION_ROUTE, 'already_decided');

    await pressButton('Approve');

    expect(screen.getByText(/^Case V-2/)).toBeOnTheScreen();
  });
});

test('a moderator suspends for a number of days', async () => {
  await arrangeSession({ role: 'moderator', profile: undefined });
  const report: ReportCase & ReportQueueItem = {
    id: 'report-1',
    caseNumber: 1,
    reason: 'scam',
    isUrgent: false,
    note: '',
    createdAt: CREATED_AT,
    targetStatus: 'active',
    photoIds: [],
    earlierReports: [],
    isOpenedByColleague: false,
  };
  fakeApi.respond('GET /staff/reports', buildQueue(report));
  fakeApi.respond('GET /staff/reports/report-1', report);
  fakeApi.respond('PUT /staff/reports/report-1/decision');
  await renderApp();
  await pressButton('Suspend');
  await typeText('Number of days', '14');

  await pressButton('Suspend account');

  expect(fakeApi.listBodies('PUT /staff/reports/report-1/decision')).toEqual([
    { action: 'suspend', durationDays: 14 },
  ]);
});
