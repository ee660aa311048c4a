import { act, screen } from 'expo-router/testing-library';

import { BackendError, definePublicRoute, defineRoute } from '@/dev/backend/routing';
import { seedProfile, seedUser, signInPhone } from '@/dev/backend/seeding';
import { getDateDaysAgo, SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';

import { pickDate, pressControl, typeText } from '../support/controls';
import { createPhone, launchApp, OWNER_EMAIL, renderApp } from '../support/renderApp';

async function submitEmail(email = OWNER_EMAIL) {
  await typeText('Email', email);
  await pressControl('button', 'Sign in');
}

async function submitCode(code) {
  await typeText('Code', code);
  await pressControl('button', 'Continue');
}

async function submitPerson(relationship) {
  await pressControl('radio', relationship);
  await typeText('Name', 'Leo');
  await pickDate(/^Birth date/, getDateDaysAgo(3000));
  await pressControl('button', 'Continue');
}

async function openTargetsStep(disorder) {
  await submitPerson('Someone I care for');
  await pressControl('radio', disorder);
  await pressControl('button', 'Continue');
}

async function launchSetup(initialUrl = '/') {
  const setup = createPhone();
  await signInPhone(setup.backend, setup.services, OWNER_EMAIL);
  return launchApp(setup, initialUrl);
}

describe('sign-in', () => {
  test('a link to a protected route opens sign-in', async () => {
    await launchApp(createPhone(), '/targets');
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('offline, the address stays in its field beside the message', async () => {
    const { phone } = await launchApp(createPhone());
    phone.setOnline(false);
    await submitEmail();
    expect(await screen.findByText('Offline — try later')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(OWNER_EMAIL);
  });

  test.each([
    [503, 'mail_unavailable', /couldn’t send the email/],
    [429, 'rate_limited', /Too many tries/],
  ])('a %i %s answer is explained', async (status, code, expected) => {
    const { backend } = await launchApp(createPhone());
    backend.overrideRoute(
      definePublicRoute('post', '/auth/code', () => {
        throw new BackendError(status, code);
      }),
    );
    await submitEmail();
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a wrong code can be corrected', async () => {
    const { backend } = await launchApp(createPhone());
    await submitEmail();
    await submitCode('99999999');
    expect(await screen.findByText(/code doesn’t match/)).toBeOnTheScreen();
    await submitCode(backend.getSignInCode(OWNER_EMAIL));
    expect(await screen.findByText('Who is this profile for?')).toBeOnTheScreen();
  });

  test('a code that is sent again after 30 seconds signs in', async () => {
    const { backend } = await launchApp(createPhone());
    await submitEmail();
    expect(await screen.findByRole('button', { name: /^Send a new code in/ })).toBeDisabled();
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressControl('button', 'Send a new code');
    await screen.findByText('A new code is on its way');
    await submitCode(backend.getSignInCode(OWNER_EMAIL));
    expect(await screen.findByText('Who is this profile for?')).toBeOnTheScreen();
  });

  test('changing the address starts from the one that was typed', async () => {
    await launchApp(createPhone());
    await submitEmail('mom@exampel.com');
    await pressControl('button', 'Use a different email');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('mom@exampel.com');
  });

  test('a returning user whose first pull fails gets a retry, not setup', async () => {
    const setup = createPhone();
    const { backend } = setup;
    seedProfile(backend, seedUser(backend, OWNER_EMAIL), SAMPLE_PROFILE);
    backend.overrideRoute(
      defineRoute('get', '/sync', () => {
        throw new BackendError(503, 'service_unavailable');
      }),
    );
    await launchApp(setup);
    await submitEmail();
    await submitCode(backend.getSignInCode(OWNER_EMAIL));
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('setup', () => {
  test('the guardian message clears when the profile is for a dependent', async () => {
    await launchSetup();
    await submitPerson('Myself');
    expect(await screen.findByText(/parent or guardian .* under 13/)).toBeOnTheScreen();
    await pressControl('radio', 'Someone I care for');
    expect(screen.queryByText(/parent or guardian/)).toBeNull();
  });

  test('a profile and its targets are saved offline', async () => {
    const { phone, stores, listRecords } = await launchSetup();
    await openTargetsStep(/MSUD/);
    phone.setOnline(false);
    await typeText('Leucine', '450');
    await typeText('Calories', '1,400');
    expect(screen.getByText('Understood as 1400 kcal')).toBeOnTheScreen();
    await pressControl('button', 'Finish');

    await screen.findByText('Log your first food');
    const targets = listRecords('target', stores.data.getState().activeProfile.id);
    expect(
      targets.map(({ nutrient, dailyLimit, kind }) => [nutrient, dailyLimit, kind]).sort(),
    ).toEqual([
      ['kcal', 1400, 'goal'],
      ['leu', 450, 'limit'],
    ]);
  });

  test('going back a step keeps the typed amounts', async () => {
    await launchSetup();
    await openTargetsStep(/PKU/);
    await typeText('Phenylalanine', '300');
    await pressControl('button', 'Back');
    await pressControl('button', 'Continue');
    expect(await screen.findByLabelText('Phenylalanine')).toHaveDisplayValue('300');
  });

  test('going back a step keeps the chosen kind of calories', async () => {
    await launchSetup();
    await openTargetsStep(/PKU/);
    await pressControl('radio', 'Limit');
    await pressControl('button', 'Back');
    await pressControl('button', 'Continue');
    await pressControl('button', 'Back');
    await pressControl('button', 'Continue');
    expect(await screen.findByRole('radio', { name: 'Limit' })).toBeChecked();
  });

  test('a prescription in exchanges is counted in exchanges', async () => {
    await launchSetup();
    await openTargetsStep(/PKU/);
    await pressControl('switch', 'My clinic counts in exchanges');
    await pressControl('radio', 'Protein');
    await typeText('One exchange', '1');
    await typeText('Exchanges a day', '6');
    await pressControl('button', 'Finish');
    expect(await screen.findByRole('button', { name: /^Protein: 0 of 6 exch/ })).toBeOnTheScreen();
  });

  test('a formula plan is offered after setup, and can be skipped', async () => {
    await launchSetup();
    await openTargetsStep(/PKU/);
    await typeText('Protein', '6');
    await pressControl('button', 'Finish');
    await screen.findByRole('button', { name: /^Add a formula plan/ });
    await pressControl('button', 'Skip the formula plan');
    expect(screen.queryByText('Add a formula plan')).toBeNull();
  });

  test('an unlikely exchange size is questioned', async () => {
    await launchSetup();
    await openTargetsStep(/PKU/);
    await pressControl('switch', 'My clinic counts in exchanges');
    await typeText('One exchange', '500');
    await typeText('Exchanges a day', '6');
    await pressControl('button', 'Finish');
    expect(await screen.findByText(/500\smg/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Phenylalanine: 0 of/ })).toBeNull();
  });

  test('an unlikely limit is questioned', async () => {
    await launchSetup();
    await openTargetsStep(/PKU/);
    await typeText('Phenylalanine', '30000');
    await pressControl('button', 'Finish');
    expect(await screen.findByText(/30,000 mg is unusually high/)).toBeOnTheScreen();
  });

  test('a second profile with the same name and birth date is questioned', async () => {
    await renderApp('/add-profile', {
      profile: { displayName: 'leo', birthDate: getDateDaysAgo(3000) },
    });
    await submitPerson('Someone I care for');
    expect(await screen.findByText(/with this birth date is already saved/)).toBeOnTheScreen();
  });

  test('signing out returns to sign-in', async () => {
    await launchSetup();
    await pressControl('button', 'Sign out');
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('an added profile becomes the active one', async () => {
    await renderApp('/add-profile');
    await openTargetsStep(/HCU/);
    await typeText('Methionine', '200');
    await pressControl('button', 'Finish');
    expect(await screen.findByRole('button', { name: /^Leo\. / })).toBeOnTheScreen();
  });
});
