import { getPermissions } from '@/domain/careTeam/permissions';
import { API_PERMISSIONS } from '@/types/apiPermissions';

const SITTER = { role: 'sitter', permissions: API_PERMISSIONS.sitter };

test.each([
  ['food_log', 'me', true],
  ['food_log', 'parent', false],
  ['food_log', null, false],
  ['target', 'me', false],
])('a sitter’s right to edit a %s entered by %s is %s', (entity, enteredBy, expected) => {
  expect(getPermissions(SITTER, 'me').canEdit(entity, { enteredBy })).toBe(expected);
});

test('an entity that the server does not list is denied', () => {
  const owner = { role: 'owner', permissions: { actions: [], entities: {} } };
  const { canRead, canWrite } = getPermissions(owner, 'me');
  expect([canRead('food_log'), canWrite('food_log')]).toEqual([false, false]);
});

test('an unknown role can only read and leave, whatever it is sent', () => {
  const { can, canRead, canWrite } = getPermissions(
    { role: 'dietitian', permissions: API_PERMISSIONS.owner },
    'me',
  );
  expect([canRead('target'), can('leave_team')]).toEqual([true, true]);
  expect([canWrite('target'), can('delete_profile')]).toEqual([false, false]);
});
