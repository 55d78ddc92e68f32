import type { VerificationStatus } from '@/store/api/generated';

import { createMember, type MemberOptions } from '../support/members';
import { LONG_MEMBER } from './longProfile';
import { captureScreens, captureStates, getNetworkStates, type Scene } from './scenes';

const SAMPLE_ID = '00000000-0000-4000-8000-000000000000';

function getDemoScene(path: string, act?: Scene['act']): Scene {
  return { demo: 'yalini', path, act };
}

function getNewMemberScene(path: string, options: MemberOptions, act?: Scene['act']): Scene {
  return { path, act, arrange: async () => ({ account: await createMember(options) }) };
}

function getVerificationScene(status: VerificationStatus): Scene {
  return { ...getDemoScene('/verification'), responses: { '/me/verification': status } };
}

const CAPTURE = getNewMemberScene('/verification', {}, (app) => app.press('verification.start'));

captureScreens({
  profile: getDemoScene('/profile'),
  preview: getDemoScene('/preview'),
  'edit-profile': getDemoScene('/edit-profile'),
  'edit-roots': getDemoScene('/edit-profile', (app) => app.press('profile.details.heritageRegions')),
  'edit-prompt': getDemoScene('/edit-profile/prompts/0'),
  'edit-prompt-list': getDemoScene('/edit-profile/prompts/2'),
  'edit-location': getDemoScene('/edit-profile/location'),
  photos: getDemoScene('/photos'),
  'photo-requests': getDemoScene('/photo-requests'),
  privacy: getDemoScene('/privacy'),
  'geo-shield': getNewMemberScene(
    '/privacy/geo-shield',
    { receipt: 'fake-active', privacy: { geoRadiusKm: 40 } },
    (app) => app.press('privacy.geoShield.radius', 'radio'),
  ),
  'contact-rule': getDemoScene('/privacy/contact-rule'),
  'auto-release': {
    demo: 'senthuran',
    path: '/privacy/auto-release',
    act: (app) => app.press('privacy.autoRelease.after_messages.title', 'radio'),
  },
  'if-plus-ends': {
    demo: 'senthuran',
    path: '/privacy',
    act: (app) => app.press('privacy.ghostMode.label', 'switch'),
  },
  'hide-list': {
    ...getDemoScene('/privacy/hide-list'),
    responses: { '/me/viewer-denylist': { items: [{ id: SAMPLE_ID, label: 'Kamala Aunty' }] } },
  },
  'hide-list-entry': getDemoScene('/privacy/hide-list', (app) =>
    app.press('privacy.denylist.type').then(() => app.fill('privacy.denylist.inputLabel', '416 555 0199')),
  ),
  blocked: {
    ...getDemoScene('/privacy/blocked'),
    responses: { '/blocks': { items: [{ id: SAMPLE_ID, displayName: 'Dinesh', createdAt: new Date() }] } },
  },
  plans: getDemoScene('/plans'),
  account: getDemoScene('/account'),
  'delete-account': getDemoScene('/delete-account'),
  'delete-confirmation': getDemoScene('/delete-account', (app) => app.press('account.delete.button')),
  legal: { path: '/legal/safety-tips' },
  verification: getNewMemberScene('/verification', {}),
  'verification-capture': { ...CAPTURE, browser: { permissions: ['camera'] } },
  suspended: {
    demo: 'yalini',
    responses: { '/me': { code: 'account_suspended', message: '', suspendedUntil: '2030-01-16T12:00:00Z' } },
  },
});

captureStates({
  ...getNetworkStates('preview', getDemoScene('/preview'), '/me/profile/preview'),
  ...getNetworkStates('photo-requests', getDemoScene('/photo-requests'), '/me/photo-access'),
  ...getNetworkStates('hide-list', getDemoScene('/privacy/hide-list'), '/me/viewer-denylist'),
  ...getNetworkStates('blocked', getDemoScene('/privacy/blocked'), '/blocks'),
  ...getNetworkStates('verification', getDemoScene('/verification'), '/me/verification'),
  ...getNetworkStates('start', getDemoScene('/privacy'), '/me'),
  'profile-longest': getNewMemberScene('/profile', { ...LONG_MEMBER, privacy: { geoShield: 'city' } }),
  'edit-profile-longest': getNewMemberScene('/edit-profile', LONG_MEMBER),
  'photo-requests-empty': getNewMemberScene('/photo-requests', {}),
  'contact-rule-denied': getDemoScene('/privacy/contact-rule', (app) =>
    app.press('privacy.contactRule.contacts.title', 'radio').then(() => app.press('privacy.contacts.allow')),
  ),
  'geo-shield-locked': getDemoScene('/privacy/geo-shield'),
  'plans-active': { demo: 'senthuran', path: '/plans' },
  'plans-ending': getNewMemberScene('/plans', { receipt: 'fake-cancelled' }),
  'profile-payment-failed': getNewMemberScene('/profile', { receipt: 'fake-past-due' }),
  'verification-denied': { ...CAPTURE, browser: { permissions: [] } },
  'verification-approved': getVerificationScene({ state: 'approved', remainingSubmissionCount: 2 }),
  'verification-rejected': getVerificationScene({
    state: 'rejected',
    reason: 'face_unclear',
    remainingSubmissionCount: 0,
    nextSubmissionAt: new Date().toISOString(),
  }),
  'delete-account-signed-out': { path: '/delete-account' },
  crash: { demo: 'yalini', responses: { '/discover': { items: [{}] } } },
});
