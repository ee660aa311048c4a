import type { ReactElement } from 'react';

import { useActiveProfile } from '@/hooks/useProfiles';

import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { ReadingStep } from './ReadingStep';
import { StartStep } from './StartStep';
import { useImportFlow } from './useImportFlow';

function ImportSteps(): ReactElement {
  const { step, fileName, chooseFile, previewTable, showStep } = useImportFlow();
  const returnToStart = (): void => showStep({ name: 'start' });

  switch (step.name) {
    case 'start':
      return <StartStep fileName={fileName} failure={step.failure} onChooseFile={chooseFile} />;
    case 'reading':
      return <ReadingStep fileName={fileName} fraction={step.fraction} onCancel={returnToStart} />;
    case 'columns':
      return (
        <ColumnsStep
          fileName={fileName}
          source={step}
          onPreview={previewTable}
          onBack={returnToStart}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          fileName={fileName}
          plan={step.plan}
          source={step.source}
          onChangeColumns={({ table, settings }) => showStep({ name: 'columns', table, settings })}
          onInterrupted={() =>
            showStep({ name: 'start', failure: { row: 0, code: 'interrupted' } })
          }
          onClose={returnToStart}
        />
      );
  }
}

/** A preview describes one profile, so a switch starts over. */
export function ImportScreen(): ReactElement {
  return <ImportSteps key={useActiveProfile().id} />;
}
