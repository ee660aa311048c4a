import FileCheck from 'lucide-react-native/icons/file-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ConfirmDialog, IconTile, ListRow, SectionHeader } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useToast } from '@/hooks/useToast';
import { createUndoBatches, listImports } from '@/storage/importEdits';
import { toLocalDate } from '@/utils/dates';

import { ImportProgress } from './ImportProgress';
import { useBatchWriter } from './useBatchWriter';
import { useImportFormat } from './useImportFormat';

export function ImportHistory(): ReactElement | null {
  const { t } = useTranslation('dataImport', { keyPrefix: 'history' });
  const { formatDate } = useFormat();
  const { getCountValues } = useImportFormat();
  const { savedFraction, saveBatches } = useBatchWriter();
  const toast = useToast();
  const imports = listImports(useRecords('import_part'));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = imports.find(({ importId }) => importId === selectedId);
  if (imports.length === 0) return null;

  async function undoImport(): Promise<void> {
    const batches = createUndoBatches(selected?.parts ?? []);
    setSelectedId(null);
    if ((await saveBatches(batches)) === batches.length) toast.showInfo(t('undone'));
  }

  return (
    <>
      <SectionHeader title={t('title')} />
      {savedFraction !== null && (
        <Card>
          <ImportProgress label={t('undoing')} fraction={savedFraction} />
        </Card>
      )}
      <Card isFlush>
        {imports.map(({ importId, fileName, importedAt, recordCount }, index) => (
          <ListRow
            key={importId}
            leading={<IconTile icon={FileCheck} hue="gray" />}
            title={fileName}
            subtitle={t('summary', {
              ...getCountValues(recordCount),
              date: formatDate(toLocalDate(importedAt)),
            })}
            hasDivider={index > 0}
            action={
              <Button
                label={t('undo')}
                aria-label={t('undoLabel', { fileName })}
                variant="secondary"
                size="small"
                isDisabled={savedFraction !== null}
                onPress={() => setSelectedId(importId)}
              />
            }
          />
        ))}
      </Card>
      {selected && (
        <ConfirmDialog
          isDestructive
          title={t('confirmTitle')}
          message={t('confirmMessage', {
            ...getCountValues(selected.recordCount),
            fileName: selected.fileName,
          })}
          confirmLabel={t('confirm')}
          onConfirm={undoImport}
          onCancel={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
