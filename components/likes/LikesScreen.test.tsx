import { screen } from '@testing-library/react-native';

import { API_URL } from '@/test/FakeApi';
import { buildLike, buildMemberSummary, buildPage, buildPhoto, buildPlusSubscription } from '@/test/fixtures';
import { pressButton, pressControl } from '@/test/interactions';
import { fakeApi } from '@/test/network';
import { listImages } from '@/test/queries';
import { getPathname, renderApp } from '@/test/renderApp';
import { arrangeConversation, arrangeSession } from '@/test/scenarios';

describe('on Free', () => {
  beforeEach(async () => {
    await arrangeSession();
    fakeApi.respond('GET /likes', buildPage(buildLike()));
    fakeApi.respond('GET /likes/like-1', buildLike());
    await renderApp('/likes');
  });

  test('a like shows only the anonymous blur, which stays off the disk', () => {
    expect(listImages()).toMatchObject([{ uri: `${API_URL}/likes/like-1/image`, cachePolicy: 'memory' }]);
  });

  test('liking a masked profile back makes a match', async () => {
    arrangeConversation();
    fakeApi.respond('PUT /likes/like-1/answer', { conversationId: 'chat-1' });
    await pressControl('link', /Liked you today/);

    await pressButton('Like');

    expect(getPathname()).toBe('/match/chat-1');
  });

  test('a masked profile is blocked by the id of its like', async () => {
    fakeApi.respond('POST /blocks');
    await pressControl('link', /Liked you today/);
    await pressButton('Block');

    await pressButton('Block');

    expect(fakeApi.listBodies('POST /blocks')).toEqual([{ kind: 'like', id: 'like-1' }]);
  });
});

test('on Plus, a like shows the name and keeps the blur that its sender chose', async () => {
  await arrangeSession({ subscription: buildPlusSubscription() });
  fakeApi.respond(
    'GET /likes',
    buildPage(buildLike({ member: buildMemberSummary({ photo: buildPhoto() }) })),
  );

  await renderApp('/likes');

  expect(screen.getByText('Kavin')).toBeOnTheScreen();
  expect(listImages()[0]?.uri).toContain('variant=blurred');
});
