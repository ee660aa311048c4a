import { useTranslation } from 'react-i18next';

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
  const { t } = useTranslation(['careTeam', 'common', 'nutrition']);
  const { formatDate, formatNumber, formatTime } = useFormat();
  const profile = useProfiles().find(({ id }) => id === address?.profileId);
  if (!address || !isEntityName(address.entity)) {
    return { title: t('refusals.unknownKind'), details: '' };
  }

  const { entity } = address;
  const data = readRecordData(entity, fields) ?? null;
  const summary = summarizeChange({ entity, data } as RecordContents);
  const { amount, date } = summary;
  const name =
    data && 'nutrient' in data ? t(`nutrition:nutrients.${data.nutrient}`) : summary.name;
  const kind = t(`refusals.kinds.${entity}`);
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
