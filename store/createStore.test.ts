import { buildMe, buildOwnProfile } from '@/test/fixtures';
import { fakeApi } from '@/test/network';
import { arrangeSession } from '@/test/scenarios';
import { flushStore, startStore } from '@/test/startStore';

import { api } from './api';
import { selectMe } from './api/selectors';

test('subscribers have the result of a mutation when its promise resolves', async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  const profile = buildOwnProfile();
  await arrangeSession({ profile: undefined });
  fakeApi.respond('PUT /me/profile', buildMe({ profile }));
  const { store } = await startStore();
  void store.dispatch(api.endpoints.getMe.initiate());
  await flushStore();
  let notifiedProfile: unknown;
  store.subscribe(() => (notifiedProfile = selectMe(store.getState())?.profile));

  const profileAtResolution = store
    .dispatch(api.endpoints.saveProfile.initiate({ profileInput: profile.fields }))
    .then(() => notifiedProfile);
  await flushStore();

  expect(await profileAtResolution).toEqual(profile);
});
