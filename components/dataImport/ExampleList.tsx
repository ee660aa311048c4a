import Droplet from 'lucide-react-native/icons/droplet';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLabFormat } from '@/components/labs/useLabFormat';
import { AmountText } from '@/components/nutrition/AmountText';
import { FoodIcon } from '@/components/nutrition/FoodIcon';
import { Card, Figure, IconTile, ListRow, SectionHeader } from '@/components/ui';
import type { ListRowProps } from '@/components/ui/ListRow';
import type { Addition } from '@/domain/dataImport/importPlan';
import { getContribution } from '@/domain/nutrition/contribution';
import { useFormat } from '@/hooks/useFormat';
import { useGrowthFormat } from '@/hooks/useGrowthFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useProfileAminoAcids } from '@/hooks/useProfileAminoAcids';
import type { Portion } from '@/types/records';
import { joinDetails } from '@/utils/text';

const EXAMPLE_COUNT = 5;

/** The first records as the app will show them, so that a wrong unit or date order stands out. */
export function ExampleList({
  additions,
}: {
  additions: readonly Addition[];
}): ReactElement | null {
  const { t } = useTranslation('dataImport');
  const { formatDate } = useFormat();
  const { formatPortion } = useNutrientFormat();
  const labFormat = useLabFormat();
  const growthFormat = useGrowthFormat();
  const [nutrient = 'protein'] = useProfileAminoAcids();
  if (additions.length === 0) return null;

  function describePortion(portion: Portion, date?: string): ListRowProps {
    const { foodId, snapshot, grams } = portion;
    return {
      leading: <FoodIcon foodId={foodId} food={snapshot} />,
      title: snapshot.name,
      subtitle: joinDetails([date, formatPortion(portion)]),
      trailing: (
        <AmountText nutrient={nutrient} amount={getContribution(snapshot, grams, nutrient)} />
      ),
    };
  }

  function describeAddition({ entity, data, id }: Addition): ListRowProps {
    switch (entity) {
      case 'food_log':
        return describePortion(data, formatDate(data.localDate));
      case 'custom_food': {
        const [serving] = data.servings;
        return describePortion({
          foodId: id,
          grams: serving?.grams ?? 100,
          serving: serving ? { ...serving, quantity: 1 } : null,
          snapshot: { ...data, description: '', isCounted: true },
        });
      }
      case 'lab_result':
        return {
          leading: <IconTile icon={Droplet} hue="red" />,
          title: labFormat.formatAnalyte(data.analyte),
          subtitle: formatDate(data.collectedAt),
          trailing: <Figure value={labFormat.formatValue(data)} unit={data.unit} />,
        };
      case 'growth_measurement':
        return {
          leading: <IconTile icon={Ruler} hue="teal" />,
          title: t(`fields.${data.kind}`),
          subtitle: formatDate(data.measuredOn),
          trailing: <Figure {...growthFormat.splitMeasurement(data)} />,
        };
      default:
        throw new Error(`A table has no records of the entity ${entity}.`);
    }
  }

  return (
    <>
      <SectionHeader title={t('preview.examples')} />
      <Card isFlush>
        {additions.slice(0, EXAMPLE_COUNT).map((addition, index) => (
          <ListRow key={addition.id} {...describeAddition(addition)} hasDivider={index > 0} />
        ))}
      </Card>
    </>
  );
}
