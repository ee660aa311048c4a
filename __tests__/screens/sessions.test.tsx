import { act, screen, waitFor } from 'expo-router/testing-library';

import { createSession } from '@/dev/backend/accountRoutes';

import { setOnline } from '../support/careTeam';
import { pressControl, typeText } from '../support/controls';
import {
  createPhone,
  createSignedInPhone,
  launchApp,
  OWNER_EMAIL,
  renderApp,
} from '../support/renderApp';

async function syncNow({ stores }) {
  await act(() => stores.session.getSession().syncNow());
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test('a lost phone is signed out from Settings', async () => {
  const { backend } = await renderApp('/settings');
  const { token } = createSession(backend.state, OWNER_EMAIL, 'iPhone 15');

  await pressControl('button', /Signed-in phones/);
  await pressControl('button', 'Sign out iPhone 15');
  await pressControl('button', 'Sign out and erase');

  expect(await screen.findByText('iPhone 15 was signed out')).toBeOnTheScreen();
  expect(backend.state.tables.revokedTokens).toEqual([token]);
});

test('a revoked phone erases its data and says why', async () => {
  const app = await renderApp();
  app.backend.state.revokeSessions(() => true);

  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(await screen.findByText(/Its copy of the data was erased/)).toBeOnTheScreen();
  expect([...app.phone.keyValueStore.entries.keys()]).toEqual(['formatVersion']);
});

test('the emergency card opens, read-only, after the session has expired', async () => {
  const app = await renderApp();
  app.backend.state.expireSessions();
  await syncNow(app);
  await setOnline(app, false);
  screen.unmount();
  await launchApp(app);

  await pressControl('button', 'Mia’s emergency card');

  expect(await screen.findByText(/Phenylketonuria/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit/ })).toBeNull();
});

test('the emailed code works after a restart', async () => {
  const setup = createPhone();
  await launchApp(setup);
  await typeText('Email', OWNER_EMAIL);
  await pressControl('button', 'Sign in');
  screen.unmount();
  await launchApp(setup);

  await typeText('Code', setup.backend.getSignInCode(OWNER_EMAIL));
  await pressControl('button', 'Continue');

  expect(await screen.findByText('Who is this profile for?')).toBeOnTheScreen();
});

afterEach(() => jest.restoreAllMocks());

test('a link that arrives while signed out opens after sign-in', async () => {
  const { backend } = await createSignedInPhone();
  jest
    .spyOn(jest.requireMock('expo-linking'), 'useLinkingURL')
    .mockReturnValue('aminote://settings/units');
  await launchApp(createPhone(backend));

  await typeText('Email', OWNER_EMAIL);
  await pressControl('button', 'Sign in');
  await typeText('Code', backend.getSignInCode(OWNER_EMAIL));
  await pressControl('button', 'Continue');

  await waitFor(() => expect(screen).toHavePathname('/settings/units'));
});
