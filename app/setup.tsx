import type { ReactElement } from 'react';

import { SetupScreen } from '@/components/setup/SetupScreen';

export default function SetupRoute(): ReactElement {
  return <SetupScreen isFirstProfile />;
}
