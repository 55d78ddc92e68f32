import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Linking } from 'react-native';

import { en } from '@/locales/en';
import type { Gesture, VerificationStatus } from '@/store/api/generated';
import { device } from '@/test/device';
import { changeAppState, pressButton, receiveEvents } from '@/test/interactions';
import { fakeApi } from '@/test/network';
import { renderApp } from '@/test/renderApp';
import { arrangeSession } from '@/test/scenarios';

const SUBMIT_ROUTE = 'POST /me/verification';

function serveStatus(overrides?: Partial<VerificationStatus>) {
  const status: VerificationStatus = { state: 'none', remainingSubmissionCount: 3, ...overrides };
  fakeApi.respond('GET /me/verification', status);
  return status;
}

function serveGesture(gesture: Gesture) {
  fakeApi.respond('POST /me/verification/gesture', {
    gesture,
    expiresAt: dayjs().add(10, 'minute').format(),
  });
}

async function startCapture() {
  await renderApp('/verification');
  await pressButton('Start');
}

beforeEach(async () => {
  await arrangeSession();
  serveStatus();
  serveGesture('left_two_fingers');
});

describe('a selfie', () => {
  beforeEach(async () => {
    await startCapture();
    await pressButton('Take selfie');
  });

  test('is deleted from the phone once it is submitted', async () => {
    fakeApi.handle(SUBMIT_ROUTE, () => serveStatus({ state: 'submitted' }));

    await pressButton('Send for review');

    expect(screen.getByText(en.verification.submitted.title)).toBeOnTheScreen();
    expect([...device.fileUris]).toEqual([]);
  });

  test.each(['Retake', 'Close'])('is deleted from the phone on %s', async (label) => {
    await pressButton(label);

    expect([...device.fileUris]).toEqual([]);
  });

  test('is kept for another try when the upload fails', async () => {
    fakeApi.refuse(SUBMIT_ROUTE, 'internal');

    await pressButton('Send for review');

    expect(screen.getByRole('button', { name: 'Send for review' })).toBeEnabled();
    expect(device.fileUris.size).toBe(1);
  });

  test('of an expired gesture leads to a new gesture', async () => {
    fakeApi.refuse(SUBMIT_ROUTE, 'gesture_expired');
    serveGesture('right_fist');

    await pressButton('Send for review');

    expect(screen.getByRole('heading', { name: 'Right hand, closed fist' })).toBeOnTheScreen();
  });
});

describe('with the camera denied', () => {
  beforeEach(async () => {
    device.permissions.camera = 'denied';
    await startCapture();
  });

  test('a button opens the settings of the device', async () => {
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the capture starts on return from the settings with the camera allowed', async () => {
    await changeAppState('background');
    device.permissions.camera = 'granted';

    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Take selfie' })).toBeEnabled();
  });
});

test('a rejection shows its reason as soon as it is decided', async () => {
  await renderApp('/verification');
  serveStatus({ state: 'rejected', reason: 'face_unclear' });

  await receiveEvents({ type: 'resource.changed', resource: 'me' });

  expect(screen.getByText(en.options.RejectionReason.face_unclear)).toBeOnTheScreen();
});

test('no selfie can be taken at the daily limit', async () => {
  serveStatus({ state: 'rejected', remainingSubmissionCount: 0, nextSubmissionAt: '2030-03-14T12:00:00' });

  await renderApp('/verification');

  expect(screen.getByRole('button', { name: 'Take a new selfie' })).toBeDisabled();
});
