import { act, screen, waitFor } from 'expo-router/testing-library';

import { pressControl, typeText } from '@/__tests__/support/controls';
import { createSignedInPhone, launchApp } from '@/__tests__/support/renderApp';
import { defineRoute } from '@/dev/backend/routing';
import { SAMPLE_PLACES, SAMPLE_POSITION, SAMPLE_SUGGESTION } from '@/dev/seed/samplePlaces';

const [NEAREST_PLACE] = SAMPLE_PLACES;

async function launchNearby(locationState, preparePhone) {
  const setup = await createSignedInPhone();
  Object.assign(setup.services.location, { coordinates: SAMPLE_POSITION, ...locationState });
  preparePhone?.(setup);
  return launchApp(setup, '/discover?section=nearby');
}

function listDistances() {
  return screen.getAllByText(/^[\d.]+ (km|mi)$/).map((element) => element.props.children);
}

async function fillSuggestion() {
  await pressControl('button', /Suggest a place/);
  await typeText('Name', SAMPLE_SUGGESTION.name);
  await typeText('Street address', SAMPLE_SUGGESTION.address);
  await typeText('City', SAMPLE_SUGGESTION.city);
}

describe('with a location', () => {
  test('the explanation comes before the system prompt', async () => {
    const { services } = await launchNearby();
    await screen.findByText('Low-protein food nearby');
    expect(services.location.permission).toBe('undetermined');
    await pressControl('button', /Use my location/);
    expect(await screen.findByText(NEAREST_PLACE.name)).toBeOnTheScreen();
  });

  test.each([
    ['km', ['0.4 km', '1.4 km', '2.8 km', '6.4 km']],
    ['mi', ['0.2 mi', '0.9 mi', '1.7 mi', '4 mi']],
  ])('places within the radius are listed nearest first, in %s', async (unit, expectedTexts) => {
    const { stores } = await launchNearby({ permission: 'granted' });
    await act(() => stores.preferences.updatePreferences({ distanceUnit: unit }));
    await waitFor(() => expect(listDistances()).toEqual(expectedTexts));
  });

  test('the filter leaves only restaurants', async () => {
    await launchNearby({ permission: 'granted' });
    await pressControl('radio', 'Restaurants');
    await screen.findByText('The Copper Ladle');
    expect(screen.queryByText(NEAREST_PLACE.name)).toBeNull();
  });

  test('directions lead to the place', async () => {
    const { services } = await launchNearby({ permission: 'granted' });
    await pressControl('button', `Directions to ${NEAREST_PLACE.name}`);
    expect(services.location.destinations).toMatchObject([NEAREST_PLACE]);
  });

  test('no coordinate is stored on the phone', async () => {
    const { phone } = await launchNearby({ permission: 'granted' });
    await screen.findByText(NEAREST_PLACE.name);
    expect([...phone.keyValueStore.entries].join()).not.toMatch(/37\.33|121\.89/);
  });

  test('a required credit is shown', async () => {
    const place = { ...NEAREST_PLACE, id: '1', distanceMeters: 5, attribution: '© Mappers' };
    await launchNearby({ permission: 'granted' }, ({ backend }) =>
      backend.overrideRoute(defineRoute('post', '/places/nearby', () => [place])),
    );
    expect(await screen.findByText('© Mappers')).toBeOnTheScreen();
  });

  test('offline, a retry loads the places', async () => {
    const app = await launchNearby({ permission: 'granted' }, ({ phone }) =>
      phone.setOnline(false),
    );
    await screen.findByText('Offline — try later');
    await act(async () => app.phone.setOnline(true));
    await pressControl('button', 'Try again');
    expect(await screen.findByText(NEAREST_PLACE.name)).toBeOnTheScreen();
  });
});

describe('without a location', () => {
  test('refusing the prompt shows the city search', async () => {
    await launchNearby({ promptAnswer: 'denied' });
    await pressControl('button', /Use my location/);
    await screen.findByText(/Location is off/);
    await typeText('City', 'santa cruz');
    expect(await screen.findByText('Harbor Light Grocer')).toBeOnTheScreen();
  });

  test('an unavailable position shows the city search', async () => {
    await launchNearby({ permission: 'granted', coordinates: null });
    await screen.findByText(/couldn’t find its location/);
    expect(screen.getByLabelText('City')).toBeOnTheScreen();
  });

  test('a permission granted in Settings applies on return', async () => {
    const { services, phone } = await launchNearby({ permission: 'blocked' });
    await pressControl('button', 'Open settings');
    expect(services.location.settingsOpenCount).toBe(1);
    services.location.permission = 'granted';
    await act(async () => phone.enterForeground());
    expect(await screen.findByText(NEAREST_PLACE.name)).toBeOnTheScreen();
  });
});

describe('a suggestion', () => {
  test('is listed as awaiting review until it is withdrawn', async () => {
    await launchNearby({ permission: 'granted' });
    await fillSuggestion();
    await pressControl('button', 'Send suggestion');
    await screen.findByText('Awaiting review');
    await pressControl('button', `Withdraw ${SAMPLE_SUGGESTION.name}`);
    await pressControl('button', 'Withdraw');
    await waitFor(() => expect(screen.queryByText('Awaiting review')).toBeNull());
  });

  test('stays typed when it cannot be sent', async () => {
    const { phone } = await launchNearby({ permission: 'granted' });
    await fillSuggestion();
    await act(async () => phone.setOnline(false));
    await pressControl('button', 'Send suggestion');
    await screen.findByText('Offline — try later');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(SAMPLE_SUGGESTION.name);
  });
});
