import { fireEvent, screen } from '@testing-library/react-native';

import { en } from '@/locales/en';
import { openScreen, typeText, waitUntilIdle } from '@/test/interactions';
import { getPathname, renderApp } from '@/test/renderApp';
import { arrangeSession } from '@/test/scenarios';

function getTopScreen() {
  return screen.UNSAFE_root.findAll(({ type }) => String(type) === 'RNSScreen').at(-1)!;
}

/** Sends the event that the native screen sends after a swipe from the edge. */
function swipeBack() {
  const nativeScreen = getTopScreen();
  const eventName = nativeScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  fireEvent(nativeScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  return waitUntilIdle();
}

beforeEach(async () => {
  await arrangeSession();
  await renderApp();
  await openScreen('/edit-profile/about');
});

test('a swipe back closes the screen', async () => {
  await swipeBack();

  expect(getPathname()).toBe('/discover');
});

test('a swipe back asks before it discards typed text', async () => {
  await typeText('About', 'I teach.');

  await swipeBack();

  expect(screen.getByText(en.common.discard.title)).toBeOnTheScreen();
});

test('Plans is no native modal, which would sit above the app lock', async () => {
  await openScreen('/plans');

  expect(getTopScreen()).toHaveProp('stackPresentation', 'push');
});
