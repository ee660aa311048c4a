import {
  type Consent,
  RESEARCH_CATEGORIES,
  type ResearchCategory,
} from '@/domain/research/consent';
import type { EntityName } from '@/types/records';
import type { User } from '@/types/sync';

import { BackendError, defineRoute, type RouteContext } from './routing';
import type { BackendState, StoredProfile } from './state';

const CATEGORY_ENTITIES: Record<ResearchCategory, EntityName[]> = {
  diet: ['food_log', 'target'],
  wellbeing: ['mood_entry', 'symptom_entry'],
  medications: ['med_dose'],
  labs: ['lab_result'],
  activity: ['device_sample'],
};

interface StoredResearch extends Omit<Consent, 'contributedCount'> {
  contributedKeys: Set<string>;
}

/** Outside the tables: like the real server's, a restored backup has no active consent. */
const researchByProfile = new WeakMap<StoredProfile, StoredResearch>();

function getResearch(profile: StoredProfile): StoredResearch {
  const research = researchByProfile.get(profile) ?? {
    status: 'none',
    categories: [],
    updatedAt: null,
    contributedKeys: new Set(),
  };
  researchByProfile.set(profile, research);
  return research;
}

function requireOwnedProfile({ state, query, user }: RouteContext & { user: User }): StoredProfile {
  return state.requireProfile(query.profileId ?? '', user, 'manage_research');
}

function listEntryKeys(profile: StoredProfile, categories: readonly ResearchCategory[]): string[] {
  const entities = categories.flatMap((category) => CATEGORY_ENTITIES[category]);
  return Object.entries(profile.records)
    .filter(([, { change }]) => change.data !== null && entities.includes(change.entity))
    .map(([key]) => key);
}

function listContributedKeys(
  profile: StoredProfile,
  categories: readonly ResearchCategory[],
): string[] {
  const { contributedKeys } = getResearch(profile);
  return listEntryKeys(profile, categories).filter((key) => contributedKeys.has(key));
}

function getConsent(profile: StoredProfile): Consent {
  const { status, categories, updatedAt } = getResearch(profile);
  const contributedCount = listContributedKeys(profile, categories).length;
  return { status, categories, updatedAt, contributedCount };
}

export function withdrawConsent(state: BackendState, profile: StoredProfile): void {
  const research = getResearch(profile);
  state.notifyMembers(profile);
  if (research.status !== 'active') return;
  research.status = 'withdrawn';
  research.updatedAt = new Date(state.getTime()).toISOString();
}

export const researchRoutes = [
  defineRoute('get', '/research/consent', ({ state, query, user }) =>
    getConsent(state.requireProfile(query.profileId ?? '', user, 'view_research')),
  ),

  defineRoute('put', '/research/consent', (request) => {
    const { state, body } = request;
    const profile = requireOwnedProfile(request);
    const research = getResearch(profile);
    if (body.status === 'withdrawn') {
      withdrawConsent(state, profile);
      return getConsent(profile);
    }
    if (body.categories.length === 0) throw new BackendError(422, 'invalid_input');
    if (research.status !== 'active' && !body.isConfirmed) {
      throw new BackendError(409, 'consent_required');
    }
    research.status = 'active';
    state.notifyMembers(profile);
    research.categories = RESEARCH_CATEGORIES.filter((name) => body.categories.includes(name));
    research.updatedAt = new Date(state.getTime()).toISOString();
    research.contributedKeys = new Set(listContributedKeys(profile, research.categories));
    return getConsent(profile);
  }),

  defineRoute('post', '/research/contribute', (request) => {
    const profile = requireOwnedProfile(request);
    const { status, categories, contributedKeys } = getResearch(profile);
    if (status !== 'active') throw new BackendError(409, 'consent_required');
    const newKeys = listEntryKeys(profile, categories).filter((key) => !contributedKeys.has(key));
    for (const key of newKeys) contributedKeys.add(key);
    return { addedCount: newKeys.length, hasMore: false };
  }),

  defineRoute('delete', '/research/data', (request) => {
    const profile = requireOwnedProfile(request);
    const research = getResearch(profile);
    withdrawConsent(request.state, profile);
    research.contributedKeys.clear();
    return getConsent(profile);
  }),

  // The samples hold only the leading fields. The allow-list is tested on the real server.
  defineRoute('get', '/research/preview', (request) => {
    const profile = requireOwnedProfile(request);
    const { disorder } = request.state.getProfileData(profile);
    return RESEARCH_CATEGORIES.map((category) => {
      const keys = listEntryKeys(profile, [category]);
      return {
        category,
        entryCount: keys.length,
        contributedCount: listContributedKeys(profile, [category]).length,
        samples: CATEGORY_ENTITIES[category]
          .filter((entity) => keys.some((key) => profile.records[key]?.change.entity === entity))
          .map((entity) => [
            { name: 'record_type' as const, value: entity },
            { name: 'disorder' as const, value: disorder },
          ]),
      };
    });
  }),
];
