import { createTargetEdit } from '@/dev/seed/sampleRecords';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('a double tap deletes one row, although the next row moves under it', async ({
  createFamily,
  openPhone,
}) => {
  const records = ['2024-02-01', '2024-03-01', '2024-04-01'].map((effectiveFrom) =>
    createTargetEdit('kcal', 1600, { effectiveFrom }),
  );
  const { owner } = await createFamily({ records });
  const page = await openPhone(owner, { path: '/targets' });
  const deleteButtons = getButton(page, /^Delete.*(Feb|Mar|Apr) 1, 2024/);
  await deleteButtons.first().dblclick({ delay: 60 });

  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect(deleteButtons).toHaveCount(2);
});
