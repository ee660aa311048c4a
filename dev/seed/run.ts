/** `npm run dev:seed`: creates the demo accounts on a running `npm run dev`, through its API. */
import { DISORDERS } from '@/constants/disorders';

import { Account } from '../stack/account';
import { createDevEnvironment, DEV_STACK_URLS } from '../stack/devStack';
import { createDemoProfile } from './demoProfiles';
import { importRows } from './importRows';
import { importSamplePlaces, suggestSamplePlace } from './places';
import { SAMPLE_PRODUCT_ROWS } from './sampleProducts';

const OWNER_EMAIL = 'parent@example.com';
const CAREGIVER_EMAIL = 'caregiver@example.com';
const HISTORY_DAY_COUNT = 90;

async function seedFamily(owner: Account, caregiver: Account): Promise<void> {
  await owner.setDisplayName('Mom');
  await caregiver.setDisplayName('Grandpa');
  for (const disorder of DISORDERS) {
    const { data, edits } = createDemoProfile(disorder, HISTORY_DAY_COUNT);
    const profileId = await owner.createProfile(data, edits);
    if (disorder === 'PKU') await owner.addCaregiver(profileId, caregiver);
  }
}

async function seedDemoAccounts(): Promise<void> {
  const owner = await Account.signIn(DEV_STACK_URLS, OWNER_EMAIL);
  const caregiver = await Account.signIn(DEV_STACK_URLS, CAREGIVER_EMAIL);
  if (owner.stores.data.getState().profiles.length === 0) await seedFamily(owner, caregiver);
  await importSamplePlaces(createDevEnvironment());
  await importRows('products', SAMPLE_PRODUCT_ROWS, createDevEnvironment());
  await suggestSamplePlace(owner);
  await Promise.all([owner.close(), caregiver.close()]);
  console.log(`Sign in as ${OWNER_EMAIL} or ${CAREGIVER_EMAIL}. \`npm run dev\` prints the code.`);
}

seedDemoAccounts().catch((error: Error) => {
  console.error(`Seeding failed. Is \`npm run dev\` running? ${error.message}`);
  process.exit(1);
});
