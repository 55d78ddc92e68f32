import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { AccessibilityInfo } from 'react-native';

import { en } from '@/locales/en';
import { buildMe, buildTokens } from '@/test/fixtures';
import { advanceTime, pressButton, pressControl, typeText } from '@/test/interactions';
import { fakeApi } from '@/test/network';
import { getPathname, renderApp, restartApp } from '@/test/renderApp';
import { readStoredText } from '@/test/scenarios';
import { STORAGE_DELAY_MS } from '@/test/startStore';

async function requestCode() {
  await renderApp();
  await pressButton('Sign in or join');
  await typeText('Email address', ' Yalini@Example.com ');
  await pressButton('Send code');
}

beforeEach(() => {
  fakeApi.respond('POST /auth/codes', { identifier: 'yalini@example.com', kind: 'email' });
  fakeApi.respond('POST /auth/sessions', { tokens: buildTokens() });
  fakeApi.respond('GET /me', buildMe());
});

describe('the identifier', () => {
  test('a phone number in national format is sent as E.164', async () => {
    await renderApp('/sign-in');
    await pressButton('Use my phone number instead');
    await typeText('Phone number', '(647) 555-0142');

    await pressButton('Send code');

    expect(fakeApi.listBodies('POST /auth/codes')).toEqual([{ identifier: '+16475550142', locale: 'en' }]);
  });

  test('phone sign-in is not offered when the server cannot send texts', async () => {
    fakeApi.respond('GET /config', { isPhoneAvailable: false, contactEmail: '' });

    await renderApp('/sign-in');

    expect(screen.queryByText(en.auth.phone.useInstead)).toBeNull();
  });

  test('a failed send is shown, and keeps what was typed', async () => {
    fakeApi.refuse('POST /auth/codes', 'delivery_failed');

    await requestCode();

    expect(screen.getByText(en.errors.delivery_failed)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(/Yalini@Example.com/);
  });

  test('an invalid address is announced to a screen reader', async () => {
    await renderApp('/sign-in');
    await typeText('Email address', 'yalini@');

    await pressButton('Send code');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(en.auth.email.invalid);
  });
});

describe('the code', () => {
  beforeEach(requestCode);

  test('a code pasted in Tamil digits signs in', async () => {
    await typeText('Six-digit code', '௧௨௩ ௪௫௬');

    expect(fakeApi.listBodies('POST /auth/sessions')).toEqual([
      { identifier: 'yalini@example.com', code: '123456' },
    ]);
    expect(getPathname()).toBe('/discover');
  });

  test('a wrong code says so', async () => {
    fakeApi.refuse('POST /auth/sessions', 'code_incorrect');

    await typeText('Six-digit code', '000000');

    expect(screen.getByText(en.errors.code_incorrect)).toBeOnTheScreen();
  });

  test('a new code can be asked for after 30 seconds', async () => {
    await advanceTime(31_000);

    await pressButton('Send a new code');

    expect(fakeApi.listRequests('POST /auth/codes')).toHaveLength(2);
  });

  test('the code screen survives a restart', async () => {
    await restartApp();

    expect(screen.getByText(/Sent to yalini@example.com/)).toBeOnTheScreen();
  });
});

describe('a new member', () => {
  async function submitBirthDate(date: string) {
    await pressButton(/^Date of birth/);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'change', { type: 'set' }, dayjs(date).toDate());
    await pressButton('Continue');
  }

  async function submitConsent() {
    await pressControl('checkbox', en.auth.consent.terms);
    await pressControl('checkbox', en.auth.consent.sensitive);
    await pressButton('Create my account');
  }

  beforeEach(async () => {
    fakeApi.respond('POST /auth/sessions', { signUpToken: 'sign-up-token' });
    fakeApi.respond('POST /auth/accounts', buildTokens());
    fakeApi.respond('GET /me', buildMe({ profile: undefined, photos: [] }));
    await requestCode();
    await typeText('Six-digit code', '123456');
  });

  test('has no preselected date of birth', () => {
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('does not consent to sensitive data by accepting the terms', async () => {
    await submitBirthDate('1996-02-29');

    await pressControl('checkbox', en.auth.consent.terms);

    expect(screen.getByRole('button', { name: 'Create my account' })).toBeDisabled();
  });

  test('can finish signing up after a restart, and reaches onboarding', async () => {
    await restartApp();
    await submitBirthDate('1996-02-29');

    await submitConsent();

    expect(fakeApi.listBodies('POST /auth/accounts')).toMatchObject([
      { signUpToken: 'sign-up-token', birthDate: '1996-02-29' },
    ]);
    expect(getPathname()).toBe('/onboarding/name');
  });

  test('acceptance: underage sign-in is refused, and the phone keeps nothing', async () => {
    fakeApi.refuse('POST /auth/accounts', 'underage');
    await submitBirthDate(dayjs().subtract(17, 'year').format());

    await submitConsent();
    await advanceTime(STORAGE_DELAY_MS);

    expect(screen.getByText(en.auth.underage.title)).toBeOnTheScreen();
    expect(await readStoredText()).not.toMatch(/yalini|sign-up-token|birthDate/);
  });
});
