import { CONSOLE_BROWSER } from '../support/fixtures';
import { captureScreens, captureStates, type Scene } from './scenes';

const REVIEWER: Scene = { demo: 'reviewer', browser: CONSOLE_BROWSER };
const MODERATOR: Scene = { demo: 'moderator', browser: CONSOLE_BROWSER };

captureScreens({ 'console-reviewer': REVIEWER, 'console-moderator': MODERATOR });

captureStates({
  'console-loading': { ...REVIEWER, responses: { '/staff/verifications': 'pending' } },
  'console-error': { ...REVIEWER, responses: { '/staff/verifications': 'failed' } },
  'console-empty': {
    ...REVIEWER,
    responses: { '/staff/verifications': { items: [], totalCount: 0, decidedTodayCount: 18 } },
  },
  'console-zoom': { ...REVIEWER, act: (app) => app.press('staff.selfie') },
  'console-suspend': { ...MODERATOR, act: (app) => app.press('staff.suspend') },
  'console-suspensions-empty': { ...MODERATOR, act: (app) => app.press('staff.suspensions', 'radio') },
  'narrow-reviewer-console': { demo: 'reviewer' },
  'narrow-moderator-console': { demo: 'moderator' },
});
