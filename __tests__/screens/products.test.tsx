import { act, fireEvent, screen } from 'expo-router/testing-library';

import { CUSTOM_FOOD_ID } from '@/__tests__/support/nutritionFixtures';
import { createSignedInPhone, launchApp, renderApp } from '@/__tests__/support/renderApp';
import { SAMPLE_PRODUCTS } from '@/dev/seed/sampleProducts';
import { createProductFood } from '@/domain/products/productFood';

import { pressControl } from '../support/controls';

const SEARCH_URL = '/food/search?meal=lunch';

async function typeQuery(query) {
  fireEvent.changeText(await screen.findByLabelText('Search foods'), query);
}

test('products follow the library’s results, with their source and date', async () => {
  await renderApp(SEARCH_URL);

  await typeQuery('apple');

  expect(screen.getAllByRole('button', { name: /^Apple\s+raw/ })).not.toEqual([]);
  expect(screen.queryByText(/^Apple pouch/)).toBeNull();
  expect(await screen.findByRole('button', { name: /^Apple pouch/ })).toHaveTextContent(
    /Sample data.*2025.*≈14\s*mg/,
  );
});

test('a product that was used once is found offline', async () => {
  const app = await renderApp(SEARCH_URL);
  await typeQuery('20000002');
  await pressControl('button', /^Apple bar/);
  await pressControl('button', 'Use this product');
  await pressControl('button', 'Add to Lunch');
  await screen.findByRole('button', { name: 'Undo' });
  screen.unmount();

  app.phone.setOnline(false);
  await launchApp(app, SEARCH_URL);
  await typeQuery('apple bar');

  expect(await screen.findByText('Offline — try later')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Apple bar\s+Sample Co/ })).toBeOnTheScreen();
});

test('a product whose copy was deleted can be used again', async () => {
  const app = await renderApp(SEARCH_URL);
  await typeQuery('20000002');
  await pressControl('button', /^Apple bar/);
  await pressControl('button', 'Use this product');
  await screen.findByRole('button', { name: 'Add to Lunch' });
  screen.unmount();
  await launchApp(app, SEARCH_URL);
  await pressControl('tab', 'My foods');
  await pressControl('button', 'Edit Apple bar');
  await pressControl('button', /^Delete/);
  await pressControl('tab', 'Foods');

  await typeQuery('20000002');
  await pressControl('button', /^Apple bar/);
  await pressControl('button', 'Use this product');
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(await screen.findByRole('button', { name: 'Add to Lunch' })).toBeOnTheScreen();
});

test('the offline section loads on a retry', async () => {
  const app = await renderApp(SEARCH_URL);
  await screen.findByLabelText('Search foods');
  await act(async () => app.phone.setOnline(false));
  await typeQuery('sample co');
  await screen.findByText('Offline — try later');
  await act(async () => app.phone.setOnline(true));

  await pressControl('button', 'Try again');

  expect(await screen.findByRole('button', { name: /^Apple bar/ })).toBeOnTheScreen();
});

test('an empty catalog has no section, even offline', async () => {
  const setup = await createSignedInPhone();
  const { fetch } = setup.services;
  let isOffline = false;
  setup.services.fetch = async (request) => {
    if (!request.url.includes('/products')) return fetch(request);
    if (isOffline) throw new TypeError('Network request failed');
    return Response.json({ products: [], isCatalogEmpty: true });
  };
  await launchApp(setup, SEARCH_URL);
  await typeQuery('apple');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  isOffline = true;
  await typeQuery('pear');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByText('Packaged products')).toBeNull();
});

test('a label is offered for review, and then shows as waiting', async () => {
  const food = createProductFood(SAMPLE_PRODUCTS[1], '1 serving');
  await renderApp(`/food/custom?id=${CUSTOM_FOOD_ID}`, {
    records: [{ entity: 'custom_food', id: CUSTOM_FOOD_ID, data: food }],
  });
  await pressControl('button', 'Share with other families');
  await pressControl('button', 'Send for review');
  await screen.findByText('Sent for review');

  await pressControl('button', 'Share with other families');

  expect(await screen.findByText('This label is waiting for review.')).toBeOnTheScreen();
});
