import Milk from 'lucide-react-native/icons/milk';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui';

import type { CourseEntity } from './courseView';

const ICONS = {
  prescription: { icon: Pill, hue: 'purple' },
  formula_plan: { icon: Milk, hue: 'blue' },
} as const;

interface CourseIconProps {
  entity: CourseEntity;
  isActive?: boolean;
  size?: number;
}

export function CourseIcon({ entity, isActive = true, size }: CourseIconProps): ReactElement {
  const { icon, hue } = ICONS[entity];
  return <IconTile icon={icon} hue={isActive ? hue : 'gray'} size={size} />;
}
