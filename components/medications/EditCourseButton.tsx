import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';

import type { CourseEntity, CourseView } from './courseView';

export function EditCourseButton({
  view,
}: {
  view: Pick<CourseView<CourseEntity>, 'entity' | 'openForm'>;
}): ReactElement | null {
  const { t } = useTranslation('medications');
  if (!usePermissions().canWrite(view.entity)) return null;
  return (
    <Button
      label={t('detail.edit')}
      icon="pencil"
      variant="tinted"
      size="small"
      onPress={() => view.openForm()}
    />
  );
}
