import { API_PERMISSIONS } from '@/types/apiPermissions';
import type { EntityName, RecordMetadata, Schemas } from '@/types/records';
import type { Membership, Role } from '@/types/sync';

export type Action = Schemas['Action'];
type Grants = Membership['permissions'];
type Grantee = Pick<Membership, 'role' | 'permissions'>;

export interface Permissions {
  can(action: Action): boolean;
  /** False if the server withholds the entity, so that an empty list does not mean "none". */
  canRead(entity: EntityName): boolean;
  /** Whether the user can add records of the entity. */
  canWrite(entity: EntityName): boolean;
  /** Whether the user can change or delete `record`. */
  canEdit(entity: EntityName, record: Pick<RecordMetadata, 'enteredBy'>): boolean;
}

export function isKnownRole(role: string): boolean {
  return Object.hasOwn(API_PERMISSIONS, role);
}

/** The rights of a role that this release does not know: reading what it is sent, and leaving. */
function reduceToLeastRights({ entities }: Grants): Grants {
  return {
    actions: ['view_team', 'leave_team'],
    entities: Object.fromEntries(
      Object.entries(entities).map(([entity, access]) => [
        entity,
        access === 'none' ? access : 'read',
      ]),
    ),
  };
}

/** The server's table as of this release, for a membership that has not been pulled. */
export function getBundledPermissions(role: Role): Grants {
  return isKnownRole(role) ? API_PERMISSIONS[role] : reduceToLeastRights(API_PERMISSIONS.sitter);
}

function getGrants({ role, permissions }: Grantee): Grants {
  return isKnownRole(role) ? permissions : reduceToLeastRights(permissions);
}

export function hasPermission(profile: Grantee, action: Action): boolean {
  return getGrants(profile).actions.includes(action);
}

/** `userId` is null after the session has expired, which leaves only reading. */
export function getPermissions(profile: Grantee, userId: string | null): Permissions {
  const grants = getGrants(profile);
  const { actions, entities } = userId === null ? reduceToLeastRights(grants) : grants;
  return {
    can: (action) => actions.includes(action),
    canRead: (entity) => (entities[entity] ?? 'none') !== 'none',
    canWrite: (entity) => entities[entity] === 'write' || entities[entity] === 'write_own',
    canEdit: (entity, { enteredBy }) =>
      entities[entity] === 'write' || (entities[entity] === 'write_own' && enteredBy === userId),
  };
}
