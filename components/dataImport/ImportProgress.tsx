import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar, Row, Text } from '@/components/ui';

interface ImportProgressProps {
  label: string;
  fraction: number;
}

export function ImportProgress({ label, fraction }: ImportProgressProps): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <ProgressBar fraction={fraction} tone="accent" />
      </View>
      <Row justify="space-between">
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Text variant="label">{percent}%</Text>
      </Row>
    </>
  );
}
