import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useNotificationHaptic } from '@/components/haptics';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { formatCount } from '@/features/projects/format';
import { showProject } from '@/features/projects/navigation';
import { useServices } from '@/services/services';
import { createStyles, radius } from '@/theme';

import { ClashChoices, DestinationList, ImportReport, ProjectChoices } from './import-step-views';
import type { ImportStep } from './import-steps';
import { useImportStore } from './import-store';

/** Shows the import in progress over any screen, and starts one when another app opens a file here. */
export function ImportSheet() {
  const { subscribeToIncomingFiles } = useServices();
  const step = useImportStore((state) => state.step);
  const importIncomingFile = useImportStore((state) => state.importIncomingFile);
  useEffect(
    () => subscribeToIncomingFiles(importIncomingFile),
    [subscribeToIncomingFiles, importIncomingFile],
  );
  return step && <StepSheet step={step} />;
}

function StepSheet({ step }: { step: ImportStep }) {
  const startImport = useImportStore((state) => state.startImport);
  const closeImport = useImportStore((state) => state.closeImport);
  const [destinationId, setDestinationId] = useState<string | null>(null);
  useNotificationHaptic(step.type === 'result' ? 'success' : step.type === 'failure' ? 'error' : null);

  const renderSheet = (content: ReactNode, footer?: ReactNode, isList = false) => (
    <Sheet title="Import" testID="import-sheet" onClose={closeImport} footer={footer} isScrollable={!isList}>
      {content}
    </Sheet>
  );

  switch (step.type) {
    case 'reading':
    case 'storing':
      return renderSheet(
        <ProgressBar label={step.type === 'reading' ? 'Reading files' : 'Saving'} fraction={step.progress} />,
      );
    case 'chooseDirectory':
      return renderSheet(
        <>
          {step.error && <Banner tone="error" title="That’s another folder" message={step.error} />}
          <EmptyState
            icon="folder-open-outline"
            title="Now choose its folder"
            message={`Twosharp needs your permission to read the files beside ${step.fileName}. You can also import the project as a zip.`}
          />
        </>,
        <Button label="Choose folder" variant="primary" onPress={() => step.answer()} />,
      );
    case 'chooseProject':
      return renderSheet(<ProjectChoices step={step} />, undefined, true);
    case 'chooseDestination': {
      const destination = step.projects.find(({ id }) => id === destinationId) ?? null;
      return renderSheet(
        <DestinationList step={step} destination={destination} onSelect={setDestinationId} />,
        <Button label="Import" variant="primary" onPress={() => step.answer(destination)} />,
        true,
      );
    }
    case 'resolveClash':
      return renderSheet(<ClashChoices step={step} onCancel={closeImport} />);
    case 'confirmRestore':
      return renderSheet(
        <EmptyState
          icon="archive-outline"
          title={`Restore ${formatCount(step.projectCount, 'project')}?`}
          message="Your current projects stay as they are. A restored one whose name is taken gets a number."
        />,
        <Button label="Restore" variant="primary" onPress={() => step.answer()} />,
      );
    case 'result': {
      const { project } = step;
      const finish = () => {
        closeImport();
        if (project) showProject(project);
      };
      return renderSheet(
        <ImportReport step={step} />,
        <Button label={project ? 'Open' : 'Done'} variant="primary" onPress={finish} />,
      );
    }
    case 'failure':
      return renderSheet(
        <Banner
          testID="import-error"
          tone="error"
          title={step.title}
          message={`${step.message} Nothing was imported.`}
        />,
        <Button
          label={step.isRejection ? 'Choose another file' : 'Try again'}
          variant="primary"
          onPress={() => startImport(step.destinationId)}
        />,
      );
  }
}

function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progress}
    >
      <Text variant="detail" color="secondaryForeground">{`${label}… ${percentage}%`}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  progress: { gap: 10, paddingHorizontal: 8, paddingVertical: 32 },
  track: {
    height: 6,
    borderRadius: radius.capsule,
    backgroundColor: colors.selectionBackground,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.primaryButtonBackground },
}));
