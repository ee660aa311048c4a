import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useLabFormat } from '@/components/labs/useLabFormat';
import { useStores } from '@/context/StoresContext';
import { type RecordContents, summarizeChange } from '@/domain/careTeam/changeSummary';
import { useFormat } from '@/hooks/useFormat';
import { useProfiles } from '@/hooks/useProfiles';
import { isEntityName } from '@/storage/entities';
import { readRecordData } from '@/storage/recordData';
import type { Fields, RecordAddress } from '@/types/sync';
import { joinDetails } from '@/utils/text';

export interface RecordDescription {
  /** Such as "Dose: Sapropterin". */
  title: string;
  /** The profile, amount, date and time, as far as they are known. */
  details: string;
}

/** Names a record so that its user recognizes it outside its own screen. */
export function useRecordDescription(
  address: RecordAddress | null,
  fields: Fields | null,
  { includesAmount = true } = {},
): RecordDescription {
  const { t } = useTranslation(['careTeam', 'common', 'nutrition', 'growth']);
  const { formatDate, formatNumber, formatTime } = useFormat();
  const profile = useProfiles().find(({ id }) => id === address?.profileId);
  const index = useStore(useStores().data, (state) => state.index);
  const { formatAnalyte } = useLabFormat();
  if (!address || !isEntityName(address.entity)) {
    return { title: t('refusals.unknownKind'), details: '' };
  }

  const { entity, profileId } = address;
  const data = readRecordData(entity, fields) ?? null;
  const summary = summarizeChange({ entity, data } as RecordContents);
  const { amount, date, isSkipped, itemId = '' } = summary;

  function findName(): string | undefined {
    if (data && 'nutrient' in data) return t(`nutrition:nutrients.${data.nutrient}`);
    if (data && 'analyte' in data) return formatAnalyte(String(data.analyte));
    if (data && 'measuredOn' in data) return t(`growth:kinds.${data.kind}`);
    const item =
      index.getEntityIndex(profileId, 'medication')?.getRecord(itemId) ??
      index.getEntityIndex(profileId, 'custom_food')?.getRecord(itemId);
    return summary.name ?? item?.name;
  }

  const name = findName();
  const kind = t(isSkipped ? 'refusals.skippedDose' : `refusals.kinds.${entity}`);
  return {
    title: name ? t('refusals.named', { kind, name }) : kind,
    details: joinDetails([
      profile && t('common:forProfile', { name: profile.displayName }),
      includesAmount && amount && `${formatNumber(amount.value)} ${amount.unit}`,
      date && formatDate(date),
      data && 'localTime' in data && data.localTime && formatTime(data.localTime),
    ]),
  };
}
