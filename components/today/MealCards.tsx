import type { ReactElement } from 'react';

import { MEALS } from '@/constants/nutrients';

import { MealCard } from './MealCard';
import { useEntryAmounts } from './useEntryAmounts';
import { useMealCopies } from './useMealCopies';
import type { ShownDay } from './useShownDay';

export function MealCards({ day }: { day: ShownDay }): ReactElement {
  const entries = useEntryAmounts(day);
  const getMealCopy = useMealCopies(day);

  return (
    <>
      {MEALS.map((meal) => (
        <MealCard
          key={meal}
          meal={meal}
          day={day}
          entries={entries.filter(({ log }) => log.meal === meal)}
          mealCopy={getMealCopy(meal)}
        />
      ))}
    </>
  );
}
