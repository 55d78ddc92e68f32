import { expect } from '@playwright/test';

import type { Locale } from '@/store/api/generated';

import type { AppPage } from '../support/AppPage';
import { test } from '../support/fixtures';
import { listShownVariants } from '../support/photos';
import { type NewMember, signUp } from '../support/signUp';

// Each couple speaks a language that nobody else does, so a filter finds exactly the other one.
const JOURNEYS: { locale: Locale; woman: NewMember; man: NewMember; greeting: string; reply: string }[] = [
  {
    locale: 'en',
    woman: {
      name: 'Malar',
      gender: 'woman',
      interestedIn: 'man',
      cityQuery: 'zurich',
      cityName: 'Zürich',
      language: 'it',
      photoName: 'woman-04-a',
    },
    man: {
      name: 'Kumaran',
      gender: 'man',
      interestedIn: 'woman',
      cityQuery: 'Madras',
      cityName: 'Chennai',
      language: 'it',
      photoName: 'man-05-a',
    },
    greeting: 'Vanakkam, Malar!',
    reply: 'Hello <b>Kumaran</b>',
  },
  {
    locale: 'ta',
    woman: {
      name: 'பூங்கொடி',
      gender: 'woman',
      interestedIn: 'man',
      cityQuery: 'யாழ்',
      cityName: 'யாழ்ப்பாணம்',
      language: 'da',
      photoName: 'woman-11-a',
    },
    man: {
      name: 'இளங்கோ',
      gender: 'man',
      interestedIn: 'woman',
      cityQuery: 'சென்னை',
      cityName: 'சென்னை',
      language: 'da',
      photoName: 'man-02-a',
    },
    greeting: 'வணக்கம், நலமா?',
    reply: 'நலம். நீங்கள் எப்படி?',
  },
];

async function findMember(app: AppPage, { name, language }: NewMember) {
  await app.press('discover.filters.open');
  await app.press('discover.filters.more');
  await app.press(`options.Language.${language}`, 'checkbox');
  await app.press('common.done');
  await app.press('discover.filters.apply');
  await app.findControl('link', new RegExp(name)).click();
}

for (const { locale, woman, man, greeting, reply } of JOURNEYS) {
  test(`two new members sign up, match, see a blurred photo turn clear and chat (${locale})`, async ({
    openApp,
  }) => {
    test.slow();
    const [herApp, hisApp] = await Promise.all([openApp({ locale }), openApp({ locale })]);

    await test.step('sign up', () => Promise.all([signUp(herApp, woman), signUp(hisApp, man)]));

    await test.step('find each other', async () => {
      await Promise.all([findMember(herApp, man), findMember(hisApp, woman)]);
      await expect.poll(() => listShownVariants(hisApp)).toEqual(['blurred']);
    });

    await test.step('match', async () => {
      await Promise.all([herApp.press('discover.like'), hisApp.press('discover.like')]);
      await Promise.all([herApp.press('match.sayHello'), hisApp.press('match.sayHello')]);
    });

    await test.step('chat', async () => {
      await hisApp.sendMessage(greeting);
      await expect(herApp.findText(greeting)).toBeVisible();
      await herApp.sendMessage(reply);
      await expect(hisApp.findText(reply)).toBeVisible();
    });

    await test.step('see the photo in clear', async () => {
      await hisApp.findControl('link', new RegExp(woman.name)).click();
      await expect.poll(() => listShownVariants(hisApp)).toEqual(['clear']);
    });
  });
}
