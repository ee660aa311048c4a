import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { Column, IconTile, Row, Text } from '@/components/ui';

interface FileHeadingProps {
  fileName: string;
  details?: string;
}

export function FileHeading({ fileName, details }: FileHeadingProps): ReactElement {
  return (
    <Row gap="ms">
      <IconTile icon={FileSpreadsheet} hue="green" />
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {fileName}
        </Text>
        {details !== undefined && (
          <Text variant="caption" color="muted">
            {details}
          </Text>
        )}
      </Column>
    </Row>
  );
}
