import { randomUUID } from 'node:crypto';

import type { Gender, Language } from '@/store/api/generated';

import { getDemoPhotoPath, readSignInCode } from './Account';
import type { AppPage } from './AppPage';

export interface NewMember {
  name: string;
  gender: Gender;
  interestedIn: Gender;
  cityQuery: string;
  cityName: string;
  language: Language;
  photoName: string;
}

/** Goes from the sign-in form to the screen after the code. */
export async function enterCode(app: AppPage, email = `${randomUUID()}@example.com`): Promise<void> {
  await app.fill('auth.email.label', email);
  await app.press('auth.sendCode');
  await app.findControl('textbox', app.t('auth.code.label')).waitFor();
  await app.fill('auth.code.label', await readSignInCode(email.trim().toLowerCase()));
}

/** Goes from Welcome to the screen after the consents. */
export async function createAccount(app: AppPage, birthDate = '1995-08-20'): Promise<void> {
  await app.press('auth.welcome.signIn');
  await enterCode(app);
  await app.page.getByLabel(app.t('auth.birthDate.label'), { exact: true }).fill(birthDate);
  await app.press('common.continue');
  await app.press('auth.consent.terms', 'checkbox');
  await app.press('auth.consent.sensitive', 'checkbox');
  await app.press('auth.consent.create');
}

export async function pickPhotos(app: AppPage, ...paths: string[]): Promise<void> {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('photos.add')]);
  await chooser.setFiles(paths);
}

/** Goes from Welcome to Discover as a new member would. */
export async function signUp(app: AppPage, member: NewMember): Promise<void> {
  const answers = [
    () => app.fill('profile.name.label', member.name),
    () => app.press(`options.Gender.${member.gender}`, 'radio'),
    () => app.press(`profile.interestedIn.${member.interestedIn}`, 'checkbox'),
    () =>
      app
        .fill('profile.city.label', member.cityQuery)
        .then(() => app.findControl('button', member.cityName).first().click()),
    () => app.press('options.Intent.marriage', 'radio'),
    () => app.press(`options.Language.${member.language}`, 'checkbox'),
    () => app.press('options.Religion.hindu', 'checkbox'),
    () => app.fill('profile.familyValues.label', 'அன்பும் மரியாதையும்'),
    () => app.fill('profile.about.label', 'Books and long walks.'),
  ];
  await createAccount(app);
  for (const giveAnswer of answers) {
    await giveAnswer();
    await app.press('common.continue');
  }
  await app.press('profile.location.useCityOnly');
  await pickPhotos(app, getDemoPhotoPath(member.photoName));
  await app.press('common.continue');
  await app.findText(app.t('onboarding.privacy.description')).waitFor();
  await app.press('common.continue');
  await app.press('onboarding.publish.show');
  await app.findControl('button', app.t('discover.filters.open')).waitFor();
}
