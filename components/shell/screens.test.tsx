import { fireEvent, isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ta } from '@/locales/ta';
import { device } from '@/test/device';
import {
  buildLike,
  buildMessage,
  buildMessageRequest,
  buildPage,
  buildPlusSubscription,
  buildPrivacy,
  buildProfile,
} from '@/test/fixtures';
import { pressButton, waitUntilIdle } from '@/test/interactions';
import { fakeApi } from '@/test/network';
import type { Element } from '@/test/queries';
import { getPathname, renderApp } from '@/test/renderApp';
import { arrangeConversation, arrangeSession } from '@/test/scenarios';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE = { width: 320, height: 640, scale: 2, fontScale: 2 };

const SIGNED_OUT_PATHS = ['/welcome', '/sign-in', '/birth-date', '/consent', '/underage', '/legal/terms'];
const MEMBER_PATHS = [
  '/discover',
  '/likes',
  '/chats',
  '/profile',
  '/account',
  '/account/phone',
  '/conversations/chat-1',
  '/delete-account',
  '/edit-profile',
  '/edit-profile/about',
  '/edit-profile/location',
  '/edit-profile/prompts/0',
  '/match/chat-1',
  '/members/kavin',
  '/photo-requests',
  '/photos',
  '/plans',
  '/preview',
  '/privacy',
  '/privacy/auto-release',
  '/privacy/blocked',
  '/privacy/contact-rule',
  '/privacy/geo-shield',
  '/privacy/hide-list',
  '/received-likes/like-1',
  '/verification',
];

/** Leaves out the screens beneath the open one. */
function listNativeViews() {
  return screen.UNSAFE_root.findAll(
    (view) => typeof view.type === 'string' && !isHiddenFromAccessibility(view),
  );
}

function getStyle({ props }: Element) {
  return StyleSheet.flatten<ViewStyle>(props.style as ViewStyle) ?? {};
}

function isControl({ type, props }: Element) {
  return ['TextInput', 'RNCSlider'].includes(String(type)) || props.onClick !== undefined;
}

/** Only View, Text and TextInput convert `aria-label`. Any other native view ignores it. */
function hasAccessibleName(view: Element) {
  const label: unknown =
    String(view.type) === 'TextInput' ? view.props['aria-label'] : view.props.accessibilityLabel;
  return Boolean(label) || within(view).queryAllByText(/\p{L}/u).length > 0;
}

async function renderOnSmallPhone(path: string) {
  if (!SIGNED_OUT_PATHS.includes(path)) {
    const privacy = buildPrivacy({ geoShield: 'radius', autoRelease: 'after_messages' });
    await arrangeSession({ privacy, subscription: buildPlusSubscription() });
  }
  await renderApp(path);
  const provider = listNativeViews().find(({ type }) => String(type) === 'RNCSafeAreaProvider');
  fireEvent(provider!, 'insetsChange', { nativeEvent: { insets: INSETS } });
  await waitUntilIdle();
}

beforeEach(() => {
  Dimensions.set({ window: SMALL_PHONE, screen: SMALL_PHONE });
  device.locale.languageCode = 'ta';
  arrangeConversation({}, [buildMessage()]);
  fakeApi.respond('GET /discover', buildPage(buildProfile()));
  fakeApi.respond('GET /likes', buildPage(buildLike()));
  fakeApi.respond('GET /likes/like-1', buildLike());
  fakeApi.respond('GET /message-requests', buildPage(buildMessageRequest()));
  fakeApi.respond('GET /me/profile/preview', buildProfile());
  fakeApi.respond('GET /me/photo-access', buildPage());
  fakeApi.respond('GET /me/verification', { state: 'none', remainingSubmissionCount: 3 });
  fakeApi.respond('GET /blocks', buildPage());
});

test.each([...SIGNED_OUT_PATHS, ...MEMBER_PATHS])(
  '%s, in Tamil at twice the font size, clears the system bars, scrolls and names its controls',
  async (path) => {
    await renderOnSmallPhone(path);

    const views = listNativeViews();
    expect({
      pathname: getPathname(),
      clearsStatusBar: views.some((view) => getStyle(view).paddingTop === INSETS.top),
      clearsHomeBar: views.some((view) => getStyle(view).paddingBottom === INSETS.bottom),
      scrolls: views.some(({ type, props }) => String(type) === 'RCTScrollView' && !props.horizontal),
      unnamedControls: views
        .filter((view) => isControl(view) && !hasAccessibleName(view))
        .map(({ type }) => type),
    }).toEqual({
      pathname: path,
      clearsStatusBar: true,
      clearsHomeBar: true,
      scrolls: true,
      unnamedControls: [],
    });
  },
);

test.each([
  ['/sign-in', ta.auth.sendCode],
  ['/conversations/chat-1', ta.chat.send],
])('on %s, the button rises with the keyboard', async (path, name) => {
  await renderOnSmallPhone(path);

  const avoidingView = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .find(({ props }) => props.behavior && props.enabled);
  expect(within(avoidingView!).getByRole('button', { name })).toBeOnTheScreen();
});

test.each([
  [0, INSETS.bottom],
  [300, 300],
])('with a keyboard of height %d, a sheet ends %d above the edge', async (keyboardHeight, expected) => {
  device.keyboardHeight = keyboardHeight;
  await renderOnSmallPhone('/privacy/hide-list');

  await pressButton(ta.privacy.denylist.type);

  expect(listNativeViews().find(({ type }) => String(type) === 'BottomSheetView')).toHaveStyle({
    paddingBottom: expected,
  });
});
