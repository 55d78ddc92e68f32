import { ONBOARDING_STEPS } from '@/components/onboarding/steps';

import { Account, getDemoPhotoPath } from '../support/Account';
import type { AppPage } from '../support/AppPage';
import { createMember } from '../support/members';
import { pickPhotos } from '../support/signUp';
import { repeatToLength } from './longProfile';
import { captureScreens, captureStates, type Scene } from './scenes';

const CODE: Scene = {
  path: '/code',
  storedState: { auth: { pendingCode: { identifier: '+16475550142', kind: 'phone', sentAtMs: Date.now() } } },
};
const SIGN_UP = { auth: { signUp: { token: 'unused', birthDate: '1997-05-12' } } };
const PHOTOS = {
  'woman-03-a': 'public',
  'woman-03-b': 'blurred_until_match',
  'scene-03': 'private_approval',
} as const;

function getStepScene(step: string, act?: Scene['act']): Scene {
  const profile = { displayName: 'Yalini', city: { name: 'Toronto', country: 'CA' } };
  return {
    path: `/onboarding/${step}`,
    act,
    arrange: async () => ({ account: await createMember({ profile, photos: PHOTOS, isPublished: false }) }),
  };
}

async function searchCity(app: AppPage): Promise<void> {
  await app.press('profile.city.change');
  await app.fill('profile.city.label', 'scar');
}

async function pickPhoto(app: AppPage): Promise<void> {
  await pickPhotos(app, getDemoPhotoPath('scene-04'));
}

captureScreens({
  welcome: {},
  'sign-in': { path: '/sign-in' },
  'sign-in-phone': { path: '/sign-in', act: (app) => app.press('auth.phone.useInstead') },
  code: { ...CODE, act: (app) => app.fill('auth.code.label', '7295') },
  'birth-date': { path: '/birth-date', storedState: SIGN_UP },
  consent: {
    path: '/consent',
    storedState: SIGN_UP,
    act: (app) => app.press('auth.consent.terms', 'checkbox'),
  },
  underage: { path: '/underage' },
  ...Object.fromEntries(ONBOARDING_STEPS.map((step) => [`onboarding-${step}`, getStepScene(step)])),
  'onboarding-city-search': getStepScene('city', searchCity),
  'photo-sheet': getStepScene('photos', (app) => app.findControl('button', / 2, /).click()),
});

captureStates({
  'sign-in-error': {
    path: '/sign-in',
    act: (app) => app.fill('auth.email.label', 'yalini@').then(() => app.press('auth.sendCode')),
  },
  'code-error': { ...CODE, act: (app) => app.fill('auth.code.label', '000000') },
  'onboarding-empty': { arrange: async () => ({ account: await Account.signIn() }) },
  'onboarding-about-longest': getStepScene('about', (app) =>
    app.fill('profile.about.label', repeatToLength(520)),
  ),
  'onboarding-city-error': { ...getStepScene('city', searchCity), responses: { '/cities': 'failed' } },
  'onboarding-location-denied': {
    ...getStepScene('location', (app) => app.press('profile.location.share')),
    browser: { permissions: [] },
  },
  'onboarding-photos-uploading': {
    ...getStepScene('photos', pickPhoto),
    responses: { '/photos': 'pending' },
  },
  'onboarding-photos-error': { ...getStepScene('photos', pickPhoto), responses: { '/photos': 'failed' } },
});
