import type { ComponentProps, ReactElement } from 'react';

import { SubScreen } from '@/components/navigation';
import { useHardwareBack } from '@/components/ui/useHardwareBack';
import { useActiveProfile } from '@/hooks/useProfiles';

type StepFrameProps = ComponentProps<typeof SubScreen> & { onBack(): void };

/** A step after the first. Both back buttons lead to the step before it. */
export function StepFrame(props: StepFrameProps): ReactElement {
  useHardwareBack(props.onBack);
  return <SubScreen profileName={useActiveProfile().displayName} {...props} />;
}
