import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiagnosesPanel } from '@/components/diagnoses/DiagnosesPanel';
import { GrowthPanel } from '@/components/growth/GrowthPanel';
import { LabsPanel } from '@/components/labs/LabsPanel';
import { MedicationsPanel } from '@/components/medications/MedicationsPanel';
import { TabScreen } from '@/components/navigation';
import { SegmentedControl } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';

const SECTIONS = ['medications', 'labs', 'growth', 'diagnoses'] as const;
const SECTION_ENTITIES = {
  medications: 'medication',
  labs: 'lab_result',
  growth: 'growth_measurement',
  diagnoses: 'diagnosis',
} as const;
const PANELS = {
  medications: MedicationsPanel,
  labs: LabsPanel,
  growth: GrowthPanel,
  diagnoses: DiagnosesPanel,
};

/** The `section` parameter selects the panel. */
export function HealthScreen(): ReactElement {
  const { t } = useTranslation('medications');
  const params = useLocalSearchParams<{ section?: string }>();
  const profileId = useActiveProfile().id;
  const { canRead } = usePermissions();
  const sections = SECTIONS.filter((item) => canRead(SECTION_ENTITIES[item]));
  const section = sections.find((item) => item === params.section) ?? 'medications';
  const Panel = PANELS[section];

  return (
    <TabScreen title={t('health.title')}>
      {sections.length > 1 && (
        <SegmentedControl
          role="tab"
          label={t('health.title')}
          options={sections.map((value) => ({ value, label: t(`health.sections.${value}`) }))}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      )}
      {/* The key closes an open sheet when the profile changes. */}
      <Panel key={profileId} />
    </TabScreen>
  );
}
