import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Field, IconCircle, SectionHeader, SwitchRow, useFormField } from '@/components/ui';
import type { ReportFormValues } from '@/domain/reports/reportForm';
import type { ReportSection } from '@/domain/reports/reportTypes';

import { SECTION_ICONS } from './sectionIcons';
import { useAvailableSections } from './useAvailableSections';

export function SectionsCard({ control }: { control: Control<ReportFormValues> }): ReactElement {
  const { t } = useTranslation('reports');
  const { field, error } = useFormField({ control, name: 'sections' });
  const availableSections = useAvailableSections();
  const sections = useWatch({ control, name: 'sections' });

  function setIncluded(section: ReportSection, isIncluded: boolean): void {
    field.onChange(
      availableSections.filter((item) => (item === section ? isIncluded : sections.includes(item))),
    );
  }

  return (
    <Card>
      <SectionHeader title={t('form.sections')} placement="card" />
      <Field isLabelHidden label={t('form.sections')} error={error} focusRef={field.ref}>
        {availableSections.map((section) => (
          <SwitchRow
            key={section}
            label={t(`sections.${section}.title`)}
            description={t(`sections.${section}.description`)}
            leading={<IconCircle icon={SECTION_ICONS[section]} size={36} />}
            value={sections.includes(section)}
            onChange={(isIncluded) => setIncluded(section, isIncluded)}
          />
        ))}
      </Field>
    </Card>
  );
}
