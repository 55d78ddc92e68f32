import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler, type ReactNode } from 'react';

import { buildMessage } from '@/test/fixtures';
import { advanceTime, pressButton, receiveEvents, typeText } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { arrangeConversation, arrangeSession } from '@/test/scenarios';

import { MessageBubble } from './MessageBubble';
import type { MessageRow } from './messageRows';

const MESSAGE_COUNT = 5000;
const renderedBodies = new Set<string>();

// A Profiler outside memo() also reports the renders that memo() skips, so this one goes inside it.
const memoizedBubble = MessageBubble as unknown as { type: (props: MessageRow) => ReactNode };
const Bubble = memoizedBubble.type;
memoizedBubble.type = function ProfiledBubble(props) {
  'use no memo';
  return (
    <Profiler id={props.body} onRender={(body) => renderedBodies.add(body)}>
      <Bubble {...props} />
    </Profiler>
  );
};

beforeEach(async () => {
  await arrangeSession();
  arrangeConversation(
    {},
    Array.from({ length: MESSAGE_COUNT }, (_, index) => buildMessage({ sequence: index + 1 })),
  );
  renderedBodies.clear();
  await renderApp('/conversations/chat-1');
  await advanceTime(1000);
});

test('only the newest of 5,000 messages are rendered', () => {
  expect(renderedBodies).toContain('Message 5000');
  expect(renderedBodies.size).toBeLessThan(50);
});

test('typing renders no bubble', async () => {
  renderedBodies.clear();

  await typeText('Your message', 'Vanakkam');

  expect([...renderedBodies]).toEqual([]);
});

test('one new message among 5,000 renders only its own bubble', async () => {
  renderedBodies.clear();

  await receiveEvents({ type: 'message.new', message: buildMessage({ sequence: MESSAGE_COUNT + 1 }) });

  expect([...renderedBodies]).toEqual(['Message 5001']);
});

test('sending from far up the history scrolls to the new message', async () => {
  const size = { width: 400, height: 900 };
  fireEvent.scroll(screen.getByText('Message 5000'), {
    nativeEvent: { contentOffset: { x: 0, y: 50_000 }, contentSize: size, layoutMeasurement: size },
  });
  await advanceTime(1000);
  await typeText('Your message', 'Vanakkam');

  await pressButton('Send');
  await advanceTime(1000);

  expect(renderedBodies).toContain('Vanakkam');
});
