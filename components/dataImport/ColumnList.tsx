import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, ChipGroup, ListRow, Sheet } from '@/components/ui';
import { type ColumnField, KIND_FIELDS } from '@/domain/dataImport/columnFields';
import type { Table } from '@/domain/dataImport/table';
import type { TableSettings } from '@/domain/dataImport/tableSettings';

import { useImportFormat } from './useImportFormat';

const MAX_EXAMPLE_LENGTH = 30;
const SKIP = 'skip';

interface ColumnListProps {
  table: Table;
  settings: TableSettings;
  onAssign(column: number, field: ColumnField | null): void;
}

export function ColumnList({ table, settings, onAssign }: ColumnListProps): ReactElement {
  const { t } = useTranslation('dataImport', { keyPrefix: 'columns' });
  const { formatField } = useImportFormat();
  const [openColumn, setOpenColumn] = useState<number | null>(null);
  const columns = useMemo(
    () =>
      table.headers
        .map(({ text }, index) => {
          const cell = table.rows.find(({ cells }) => cells[index]?.trim())?.cells[index];
          return { index, text, example: cell?.trim().slice(0, MAX_EXAMPLE_LENGTH) };
        })
        .filter(({ text, example }) => text !== '' || example !== undefined)
        .map(({ index, text, example }) => ({
          index,
          name: text || t('unnamed', { number: index + 1 }),
          details: example === undefined ? t('empty') : t('example', { example }),
        })),
    [table, t],
  );
  const selected = columns.find(({ index }) => index === openColumn);

  function assignOpenColumn(choice: ColumnField | typeof SKIP): void {
    if (selected) onAssign(selected.index, choice === SKIP ? null : choice);
    setOpenColumn(null);
  }

  return (
    <Card isFlush>
      {columns.map(({ index, name, details }, position) => {
        const field = settings.fields[index] ?? null;
        return (
          <ListRow
            key={index}
            aria-label={t('choose', { column: name, field: formatField(field) })}
            title={name}
            subtitle={details}
            trailing={<Badge label={formatField(field)} tone={field ? 'accent' : 'neutral'} />}
            hasChevron
            hasDivider={position > 0}
            onPress={() => setOpenColumn(index)}
          />
        );
      })}
      {selected && (
        <Sheet
          title={t('sheetTitle', { column: selected.name })}
          subtitle={selected.details}
          onClose={() => setOpenColumn(null)}
        >
          <ChipGroup<ColumnField | typeof SKIP>
            label={selected.name}
            options={[...KIND_FIELDS[settings.kind], null].map((field) => ({
              value: field ?? SKIP,
              label: formatField(field),
            }))}
            value={settings.fields[selected.index] ?? SKIP}
            onChange={assignOpenColumn}
          />
        </Sheet>
      )}
    </Card>
  );
}
