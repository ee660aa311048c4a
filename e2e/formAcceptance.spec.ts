/** A refused write is dropped, so the server must accept whatever the app's forms accept. */
import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { mapAminoAcids } from '@/constants/nutrients';
import { connectToStack, signInAccount } from '@/dev/backend/testServer';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { SimulatedPhone } from '@/dev/simulation/simulatedPhone';
import { createLabelFormSchema } from '@/domain/customFoods/labelForm';
import { createMixFormSchema } from '@/domain/customFoods/mixForm';
import { createLabFormSchema } from '@/domain/labs/labForm';
import { createSnapshot } from '@/domain/nutrition/portions';

import { getTestUrls } from './support/testUrls';

const SAMPLE_COUNT = 3000;
const MIN_ACCEPTED_COUNT = 100;

const pastedText = fc.oneof(
  fc.string({ unit: fc.constantFrom('a', ' ', '\n', '\0', '\x1f', '\x85', '\ud83d', '\ude00') }),
  fc.constantFrom('Rice', '哮'.repeat(200), '😀'.repeat(100), 'x'.repeat(201)),
);
const numberText = fc.constantFrom('0', '0.1', '0.33', '1', '7', '30', '100', '499.9', '5000');
const boundText = fc.constantFrom('<0', '<0.5', '<10', 'trace');
const optionalNumberText = fc.oneof(fc.constant(''), numberText);

function listAcceptedValues(schema, fields) {
  const values = fc
    .sample(fc.record(fields), { seed: 1, numRuns: SAMPLE_COUNT })
    .flatMap((input) => schema.safeParse(input).data ?? []);
  expect(values.length).toBeGreaterThanOrEqual(MIN_ACCEPTED_COUNT);
  return values;
}

function listLabelFoods() {
  const options = { decimalSeparator: '.', restrictedAminoAcids: [], defaultServingLabel: 'Each' };
  return listAcceptedValues(createLabelFormSchema(options), {
    name: pastedText,
    brand: pastedText,
    group: fc.constant(null),
    basis: fc.constantFrom('serving', 'per100g', 'per100mL'),
    servingGrams: numberText,
    servingUnit: fc.constantFrom('g', 'mL'),
    hasSavedServing: fc.boolean(),
    scoopGrams: optionalNumberText,
    servingLabel: pastedText,
    kcal: optionalNumberText,
    protein: fc.oneof(numberText, boundText),
    ...mapAminoAcids(() => fc.oneof(optionalNumberText, boundText)),
    zeroProtein: fc.constantFrom('none', 'trace'),
    isFormula: fc.boolean(),
    containsAspartame: fc.boolean(),
    otherServings: fc.constant([]),
  });
}

async function listRefusals(entity, values) {
  const server = connectToStack(getTestUrls());
  const services = { getTime: Date.now, createUuid: randomUUID };
  const phone = new SimulatedPhone(server, await signInAccount(server), services);
  await phone.launch();
  const { database, synchronizer } = phone.app;
  const edits = [
    { entity: 'profile', data: SAMPLE_PROFILE },
    ...values.map((data) => ({ entity, data })),
  ];
  await database.saveEdits(randomUUID(), edits, { createsProfile: true });
  await synchronizer.synchronize();
  return phone.listRefusals();
}

test('the server accepts the foods that the label form accepts', async () => {
  expect(await listRefusals('custom_food', listLabelFoods())).toEqual([]);
});

test('the server accepts the mixes that the mix form accepts', async () => {
  const snapshots = listLabelFoods().map((food) =>
    createSnapshot({ ...food, description: food.brand ?? '' }, true),
  );
  const portion = fc.record({
    foodId: fc.uuid(),
    grams: fc.constantFrom(0.1, 0.33, 12.5, 5000),
    serving: fc.constant(null),
    snapshot: fc.constantFrom(...snapshots),
  });
  const mixes = listAcceptedValues(
    createMixFormSchema('.', (key) => key),
    {
      name: pastedText,
      ingredients: fc.array(portion, { maxLength: 3 }),
      finishedGrams: optionalNumberText,
      finishedMilliliters: optionalNumberText,
      servingCount: optionalNumberText,
    },
  );

  expect(await listRefusals('custom_food', mixes)).toEqual([]);
});

test('the server accepts the results that the lab form accepts', async () => {
  const row = fc.record({
    analyte: pastedText,
    comparator: fc.constantFrom('exact', '<', '>'),
    value: numberText,
    unit: pastedText,
    rangeLow: optionalNumberText,
    rangeHigh: optionalNumberText,
  });
  const schema = createLabFormSchema({ getTime: Date.now, decimalSeparator: '.' });
  const results = listAcceptedValues(schema, {
    results: fc.tuple(row),
    collectedAt: fc.constantFrom('1900-01-01', '2025-03-10'),
    collectedTime: fc.constantFrom(null, '07:15'),
    note: pastedText,
  }).map((result) => ({ ...result, enteredAt: new Date().toISOString() }));

  expect(await listRefusals('lab_result', results)).toEqual([]);
});
