import type { ReactElement } from 'react';

import { SetupScreen } from '@/components/setup/SetupScreen';

export default function AddProfileRoute(): ReactElement {
  return <SetupScreen isFirstProfile={false} />;
}
