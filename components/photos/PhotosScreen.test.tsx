import { fireEvent, screen } from '@testing-library/react-native';

import { en } from '@/locales/en';
import type { OwnPhoto, PhotoAccessEntry } from '@/store/api/generated';
import { device } from '@/test/device';
import { buildErrorResponse } from '@/test/FakeApi';
import { buildMemberSummary, buildPage } from '@/test/fixtures';
import { advanceTime, performAction, pressButton, pressControl, waitUntilIdle } from '@/test/interactions';
import { fakeApi } from '@/test/network';
import { renderApp } from '@/test/renderApp';
import { arrangeSession } from '@/test/scenarios';

const NEW_PHOTO: OwnPhoto = { id: 'new-photo', visibility: 'blurred_until_match' };

beforeEach(() => arrangeSession());

describe('an upload', () => {
  let finishUpload: (body: unknown) => void;

  beforeEach(async () => {
    finishUpload = fakeApi.defer('POST /photos');
    device.pickedImages = [{ uri: 'file:///cache/ImagePicker/original.heic', width: 3000, height: 4000 }];
    await renderApp('/photos');
    fireEvent.press(screen.getAllByRole('button', { name: 'Add a photo' })[0]!);
    await waitUntilIdle();
  });

  test('shows its progress', async () => {
    await performAction(() => fakeApi.listRequests('POST /photos')[0]?.reportProgress(0.4));

    expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({ now: 40 });
  });

  test('may take a minute, and leaves no copy on the phone', async () => {
    await advanceTime(60_000);

    await performAction(() => finishUpload(NEW_PHOTO));

    expect(screen.getByRole('button', { name: 'Photo 2, Blurred' })).toBeOnTheScreen();
    expect([...device.fileUris]).toEqual([]);
  });

  test('that timed out is retried with the same file and client id', async () => {
    await advanceTime(120_000);
    fakeApi.respond('POST /photos', NEW_PHOTO);

    await pressButton('Retry');

    const [first, second] = fakeApi.listBodies('POST /photos');
    expect(first).toMatchObject({ clientId: expect.any(String) as string, image: { type: 'image/jpeg' } });
    expect(second).toEqual(first);
  });

  test('that is refused says why', async () => {
    await performAction(() => finishUpload(buildErrorResponse('invalid_image')));

    expect(screen.getByText(en.errors.invalid_image)).toBeOnTheScreen();
  });
});

describe('the photo sheet', () => {
  async function openSheet() {
    await renderApp('/photos');
    await pressButton('Photo 1, Blurred');
  }

  test('a visibility that the server has not confirmed is not shown as chosen', async () => {
    fakeApi.defer('PATCH /photos/own-photo');
    await openSheet();

    await pressControl('radio', 'Public');

    expect(fakeApi.listBodies('PATCH /photos/own-photo')).toEqual([{ visibility: 'public' }]);
    expect(screen.getByRole('radio', { name: 'Public' })).not.toBeChecked();
  });

  test.each([
    ['button', 'Remove'],
    ['radio', 'Private'],
  ])('the %s "%s" warns about the last visible photo', async (role, name) => {
    await openSheet();

    await pressControl(role, name);

    expect(screen.getByText(en.photos.lastVisible.description)).toBeOnTheScreen();
  });

  test('a new order is undone when the server refuses it', async () => {
    await arrangeSession({ photos: [NEW_PHOTO, { id: 'public-photo', visibility: 'public' }] });
    fakeApi.refuse('PUT /me/photo-order', 'internal');
    await openSheet();

    await pressButton('Move later');
    await pressButton('Done');

    expect(fakeApi.listBodies('PUT /me/photo-order')).toEqual([{ photoIds: ['public-photo', 'new-photo'] }]);
    expect(screen.getByRole('button', { name: 'Photo 2, Public' })).toBeOnTheScreen();
  });
});

describe('access to private photos', () => {
  const DECISION_ROUTE = 'PUT /me/photo-access/kavin';

  beforeEach(async () => {
    const entry: PhotoAccessEntry = {
      userId: 'kavin',
      member: buildMemberSummary(),
      isAutomatic: false,
      updatedAt: new Date().toISOString(),
    };
    fakeApi.respond('GET /me/photo-access', buildPage(entry));
    fakeApi.respond(DECISION_ROUTE);
    await renderApp('/photo-requests');
  });

  test.each([
    ['Approve', 'granted'],
    ['Deny', 'denied'],
  ])('%s makes a request %s', async (label, state) => {
    await pressButton(label);

    expect(fakeApi.listBodies(DECISION_ROUTE)).toEqual([{ state }]);
  });

  test('is revoked after a confirmation', async () => {
    await pressControl('radio', 'Shared');
    await pressButton('Revoke');

    await pressButton('Revoke');

    expect(fakeApi.listBodies(DECISION_ROUTE)).toEqual([{ state: 'revoked' }]);
  });
});
