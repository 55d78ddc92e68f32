import { expect } from '@playwright/test';

import type { MessagePage } from '@/store/api/generated';

import { test } from '../support/fixtures';
import { createMatch, createMember } from '../support/members';

test('acceptance: the first move keeps the other member waiting until a message is sent', async ({
  openApp,
}) => {
  const [mover, waiter] = await Promise.all([createMember(), createMember()]);
  const moverApp = await openApp({ account: mover, path: '/privacy' });
  await moverApp.press('privacy.firstMove.label', 'switch');
  await expect(moverApp.findControl('switch', 'I make the first move')).toBeChecked();
  const path = `/conversations/${await createMatch(mover, waiter)}`;
  const waiterApp = await openApp({ account: waiter, path });
  await expect(waiterApp.findText('Waiting for them to say hello')).toBeVisible();

  await moverApp.page.goto(path);
  await moverApp.sendMessage('Vanakkam');

  await expect(waiterApp.findControl('textbox', 'Your message')).toBeEditable();
});

test('acceptance: a message sent offline shows "Sending…" and is delivered once', async ({ openApp }) => {
  const [sender, recipient] = await Promise.all([createMember(), createMember()]);
  const path = `/conversations/${await createMatch(sender, recipient)}`;
  const app = await openApp({ account: sender, path });
  await app.findText('You and Nila matched').waitFor();
  await app.setOffline(true);
  await app.sendMessage('Are you there?');
  await expect(app.findText('Sending…')).toBeVisible();

  await app.setOffline(false);
  await app.findText(/^Sent/).waitFor();

  const { items } = await recipient.sendRequest<MessagePage>('GET', `${path}/messages`);
  expect(items.map(({ body }) => body)).toEqual(['Are you there?']);
});

test('a cold start with no network shows the cached conversation', async ({ openApp }) => {
  const [account, partner] = await Promise.all([createMember(), createMember()]);
  const path = `/conversations/${await createMatch(account, partner)}`;
  await partner.sendMessage(account, 'An earlier message');
  await partner.sendMessage(account, 'The latest message');
  const app = await openApp({ account, path });
  await app.page.waitForFunction(() => localStorage.getItem('kurinji.cache')?.includes('An earlier message'));

  await app.setOffline(true);
  await app.page.reload();
  await app.findText('You’re offline').waitFor();

  await expect(app.findText('An earlier message')).toBeVisible();
});

test('scrolling up loads older messages', async ({ openApp }) => {
  const [account, partner] = await Promise.all([createMember(), createMember()]);
  const path = `/conversations/${await createMatch(account, partner)}`;
  for (let number = 1; number <= 70; number += 1) await partner.sendMessage(account, `Message ${number}.`);
  const app = await openApp({ account, path });
  await app.findText('Message 70.').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, -1500);
    await expect(app.findText('Message 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('an accepted message request becomes the first message', async ({ openApp }) => {
  const [recipient, sender] = await Promise.all([
    createMember({ privacy: { contactRule: 'approved_requests' } }),
    createMember(),
  ]);
  const recipientApp = await openApp({ account: recipient, path: '/chats' });
  const senderApp = await openApp({ account: sender, path: `/members/${recipient.userId}` });
  await senderApp.press('chat.sendRequest');
  await senderApp.sendMessage('May I write to you?');

  await recipientApp.press('chat.accept');
  await recipientApp.findControl('textbox', 'Your message').waitFor();

  await expect(recipientApp.findText('May I write to you?')).toBeVisible();
});

test('a sent message shows as read when the other member opens it', async ({ openApp }) => {
  const [sender, recipient] = await Promise.all([createMember(), createMember()]);
  const path = `/conversations/${await createMatch(sender, recipient)}`;
  const app = await openApp({ account: sender, path });
  await app.sendMessage('Vanakkam');

  await openApp({ account: recipient, path });

  await expect(app.findText(/^Read/)).toBeVisible();
});
