import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { pressControl } from '@/__tests__/support/controls';
import {
  createPhone,
  createSignedInPhone,
  launchApp,
  renderApp,
} from '@/__tests__/support/renderApp';
import { CONTRIBUTION_DELAY_MS } from '@/components/research/ResearchContributor';
import { BackendError, defineRoute } from '@/dev/backend/routing';
import { seedCaregiver, seedRecords, seedUser, signInPhone } from '@/dev/backend/seeding';
import { createFoodLogEdit } from '@/dev/seed/sampleRecords';
import { createMoodHistoryEdits } from '@/dev/seed/trends';

const TOGGLE = 'Share with research';
const AGREE = 'I agree, start sharing';
const records = createMoodHistoryEdits(2);
const getSwitch = (name) => screen.getByRole('switch', { name });
const waitForContribution = () =>
  act(() => jest.advanceTimersByTimeAsync(CONTRIBUTION_DELAY_MS * 2));

/** An overlay renders after the screen, so its control is the last match. */
async function pressInOverlay(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

async function expectSharedCount(count) {
  await waitForContribution();
  expect(await screen.findByText(`${count} entries shared`)).toBeOnTheScreen();
}

/** Shares three targets and two moods. */
async function renderActiveApp() {
  const app = await renderApp('/research', { records });
  await pressControl('switch', 'Diet');
  await pressInOverlay('switch', 'Mood and symptoms');
  await pressControl('button', AGREE);
  await screen.findByText('Active');
  await expectSharedCount(5);
  return app;
}

async function withdrawConsent() {
  await pressControl('switch', TOGGLE);
  await pressInOverlay('button', 'Withdraw');
}

function logFood({ backend, user, profileId }) {
  return act(async () => seedRecords(backend, user, profileId, [createFoodLogEdit('09003', 100)]));
}

test('no category is preselected, and agreeing needs one', async () => {
  await renderApp('/research');
  await pressControl('switch', TOGGLE);
  await pressControl('button', AGREE);
  expect(screen.getByText('Choose at least one category.')).toBeOnTheScreen();
});

test('an entry is contributed after the sync that brings it', async () => {
  await logFood(await renderActiveApp());
  await expectSharedCount(6);
});

test('after withdrawal, the app makes no contribution request', async () => {
  const app = await renderActiveApp();
  await withdrawConsent();
  await screen.findByText('Withdrawn');
  const handleContribution = jest.fn();
  app.backend.overrideRoute(defineRoute('post', '/research/contribute', handleContribution));
  await logFood(app);
  await expectSharedCount(5);
  expect(handleContribution).not.toHaveBeenCalled();
});

test('sharing again needs a new confirmation', async () => {
  await renderActiveApp();
  await withdrawConsent();
  await screen.findByText('Withdrawn');
  await pressControl('switch', TOGGLE);
  await screen.findByText('Share again?');
  await pressControl('button', AGREE);
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('switching a category off deletes what it shared, after a confirmation', async () => {
  await renderActiveApp();
  await pressControl('switch', 'Diet');
  await pressControl('button', 'Stop sharing');
  await expectSharedCount(2);
});

test('switching a category on does not restore one that another phone switched off', async () => {
  const { stores, profileId } = await renderActiveApp();
  await stores.session.getSession().api.PUT('/research/consent', {
    params: { query: { profileId } },
    body: { status: 'active', categories: ['diet'], isConfirmed: false },
  });
  await pressControl('switch', 'Lab results');
  await waitFor(() => expect(getSwitch('Lab results')).toBeChecked());
  expect(getSwitch('Mood and symptoms')).not.toBeChecked();
});

test('an open screen shows a withdrawal that was made elsewhere', async () => {
  const { stores, profileId } = await renderActiveApp();
  const request = { params: { query: { profileId } }, body: { status: 'withdrawn' } };

  await act(() => stores.session.getSession().api.PUT('/research/consent', request));
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

test('after a deletion, choosing one category shares only that one', async () => {
  await renderActiveApp();
  await pressControl('button', 'Delete my contributed data');
  await pressControl('button', 'Delete');
  await screen.findByText('Withdrawn');

  await pressControl('switch', 'Lab results');
  await pressControl('button', AGREE);

  await screen.findByText('Active');
  expect(getSwitch('Lab results')).toBeChecked();
  expect(getSwitch('Diet')).not.toBeChecked();
  expect(getSwitch('Mood and symptoms')).not.toBeChecked();
});

test('deleting the contributed data also withdraws', async () => {
  await renderActiveApp();
  await pressControl('button', 'Delete my contributed data');
  await pressControl('button', 'Delete');
  await expectSharedCount(0);
  expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
});

test('a refusal leaves the status unchanged', async () => {
  const { backend } = await renderActiveApp();
  backend.overrideRoute(
    defineRoute('put', '/research/consent', () => {
      throw new BackendError(503, 'service_unavailable');
    }),
  );
  await withdrawConsent();
  await screen.findByText(/server isn’t answering/);
  await pressControl('button', 'Cancel');
  expect(getSwitch(TOGGLE)).toBeChecked();
});

test('the preview shows the values that the server would store', async () => {
  await renderApp('/research', { records });
  await pressControl('button', /See exactly what is shared/);
  expect(await screen.findByText('mood_entry')).toBeOnTheScreen();
});

test('offline, the screen says to try later and offers a retry', async () => {
  const setup = await createSignedInPhone();
  setup.phone.setOnline(false);
  await launchApp(setup, '/research');
  await screen.findByText('Offline — try later');
  await act(async () => setup.phone.setOnline(true));
  await pressControl('button', 'Try again');
  expect(await screen.findByRole('switch', { name: TOGGLE })).toBeOnTheScreen();
});

test('a caregiver sees every switch disabled, with the reason', async () => {
  const { backend, profileId } = await createSignedInPhone();
  const caregiver = seedUser(backend, 'dad@example.com');
  seedCaregiver(backend, profileId, caregiver);
  const setup = createPhone(backend);
  await signInPhone(backend, setup.services, caregiver.email);
  await launchApp(setup, '/research');
  await screen.findByText('Only the profile’s owner can change research sharing.');
  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(6);
});
