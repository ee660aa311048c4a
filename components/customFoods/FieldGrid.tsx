import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui';

/** Two cells of this width fit in a card on a 320-point screen. */
const MIN_CELL_WIDTH = 118;

/** Lays fields out in pairs, or in one column when the text is large. */
export function FieldGrid({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: MIN_CELL_WIDTH * fontScale,
  } as const;
  return (
    <Row gap="ms" align="flex-start" canWrap>
      {Children.map(children, (child) => (
        <View style={cellStyle}>{child}</View>
      ))}
    </Row>
  );
}
