import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '@/constants/theme';

import { TabFrame, TabHeader, useTabContentStyle } from './TabFrame';

interface TabScreenProps {
  title: string;
  /** A control beside the title. */
  titleAction?: ReactNode;
  children: ReactNode;
}

/** A scrolling tab whose header scrolls away with the content. */
export function TabScreen({ title, titleAction, children }: TabScreenProps): ReactElement {
  const contentStyle = useTabContentStyle();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <TabFrame>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, { gap: SPACING.sm }]}
      >
        <TabHeader title={title}>{titleAction}</TabHeader>
        {children}
      </ScrollView>
    </TabFrame>
  );
}
