import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Group, Separator } from '@/components/group';
import { RadioRow, Row, SwitchRow } from '@/components/row';
import { Text } from '@/components/text';
import { IconTile, LANGUAGE_NAMES, LanguageTile } from '@/components/tile';
import { formatCount } from '@/features/projects/format';
import { getBaseName, getDirectory, getProjectFileLanguage } from '@/features/projects/model/paths';
import type { ProjectRecord } from '@/features/projects/model/project';
import { getFileIcon } from '@/features/projects/project/file-row';
import { metrics } from '@/theme';

import type { ResultStep, StepOf } from './import-steps';

const MAX_REPORT_ROW_COUNT = 100;

function RowSeparator() {
  return <Separator inset={62} />;
}

export function ProjectChoices({ step }: { step: StepOf<'chooseProject'> }) {
  return (
    <FlatList
      data={step.paths}
      keyExtractor={(path) => path}
      renderItem={({ item: path }) => (
        <Row
          title={getBaseName(path)}
          subtitle={getDirectory(path) || undefined}
          leading={<LanguageTile language={getProjectFileLanguage(path)} />}
          isCode
          hasChevron
          style={styles.listRow}
          onPress={() => step.answer(path)}
        />
      )}
      ListHeaderComponent={
        <Text variant="detail" color="secondaryForeground" style={styles.listHeader}>
          {`There are ${step.paths.length} projects here. Choose the one to import.`}
        </Text>
      }
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={styles.list}
    />
  );
}

interface DestinationListProps {
  step: StepOf<'chooseDestination'>;
  /** Null selects a new project. */
  destination: ProjectRecord | null;
  onSelect: (projectId: string | null) => void;
}

export function DestinationList({
  step: { paths, projects, draft },
  destination,
  onSelect,
}: DestinationListProps) {
  const [firstPath = ''] = paths;
  return (
    <FlatList
      role="radiogroup"
      data={[null, ...projects]}
      keyExtractor={(project) => project?.id ?? 'new'}
      renderItem={({ item: project }) => (
        <View style={styles.radioRow}>
          <RadioRow
            title={project?.name ?? `New ${LANGUAGE_NAMES[draft.language]} ${draft.kind}`}
            leading={
              project ? <LanguageTile language={project.language} /> : <IconTile icon="add" size={32} />
            }
            isSelected={project === destination}
            onSelect={() => onSelect(project?.id ?? null)}
          />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <Group>
            <Row
              title={firstPath}
              subtitle={paths.length > 1 ? `and ${formatCount(paths.length - 1, 'other file')}` : undefined}
              icon={getFileIcon(firstPath)}
              isCode
            />
          </Group>
          <Text
            role="heading"
            variant="labelStrong"
            color="tertiaryForeground"
            style={styles.destinationHeading}
          >
            Add to
          </Text>
        </View>
      }
      ItemSeparatorComponent={RowSeparator}
    />
  );
}

export function ClashChoices({ step, onCancel }: { step: StepOf<'resolveClash'>; onCancel: () => void }) {
  const [isForAll, setIsForAll] = useState(false);
  const { clash, projectName, remainingCount, answer } = step;
  return (
    <>
      <View style={styles.question}>
        <Text role="heading" variant="headline">{`${clash.existingPath} already exists`}</Text>
        <Text variant="detail" color="secondaryForeground">
          {`“${projectName}” has a file with this name. Keep both to import the new one as ${clash.copyPath}. If you replace it, the old version stays in the file’s history.`}
        </Text>
      </View>
      {remainingCount > 0 && (
        <Group>
          <SwitchRow
            title={`Do the same for ${formatCount(remainingCount, 'other file')}`}
            isOn={isForAll}
            onChange={setIsForAll}
          />
        </Group>
      )}
      <View style={styles.buttons}>
        <Button
          label="Keep both"
          variant="primary"
          onPress={() => answer({ choice: 'keepBoth', isForAll })}
        />
        <Button
          label="Replace"
          variant="destructive"
          onPress={() => answer({ choice: 'replace', isForAll })}
        />
        <Button label="Cancel" onPress={onCancel} />
      </View>
    </>
  );
}

function describeOverflow(count: number): string | undefined {
  return count > MAX_REPORT_ROW_COUNT ? `And ${count - MAX_REPORT_ROW_COUNT} more.` : undefined;
}

export function ImportReport({ step: { title, message, warnings, skipped } }: { step: ResultStep }) {
  return (
    <>
      <Banner testID="import-result" tone="success" title={title} message={message} />
      {warnings.length > 0 && (
        <Group
          heading="Missing or unavailable"
          footer={describeOverflow(warnings.length)}
          separatorInset={14}
        >
          {warnings.slice(0, MAX_REPORT_ROW_COUNT).map((warning, index) => (
            <Text key={index} variant="detail" style={styles.warning}>
              {warning}
            </Text>
          ))}
        </Group>
      )}
      {skipped.length > 0 && (
        <Group heading="Skipped" footer={describeOverflow(skipped.length)} separatorInset={14}>
          {skipped.slice(0, MAX_REPORT_ROW_COUNT).map(({ path, reason }, index) => (
            <Row key={index} title={path} subtitle={reason} isCode />
          ))}
        </Group>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: metrics.pageMargin },
  listHeader: { padding: metrics.pageMargin, paddingTop: 12, paddingBottom: 8 },
  listRow: { paddingLeft: 18 },
  radioRow: { paddingHorizontal: 4 },
  destinationHeading: { marginTop: 20, paddingHorizontal: 2 },
  question: { gap: 6, paddingHorizontal: 4 },
  buttons: { gap: 8 },
  warning: { paddingHorizontal: 14, paddingVertical: 12 },
});
