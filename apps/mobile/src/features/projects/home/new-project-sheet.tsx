import type { Language } from '@twosharp/protocol';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Group } from '@/components/group';
import { SegmentedControl, type SegmentedControlProps } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { LANGUAGE_OPTIONS } from '@/components/tile';

import { createNameAllocator, getProjectNameError } from '../model/names';
import type { ProjectKind } from '../model/project';
import { NameSheet } from '../name-sheet';
import { showProject } from '../navigation';
import { useProjectsStore } from '../projects-store';

const KIND_OPTIONS = [
  { value: 'script', label: 'Script' },
  { value: 'project', label: 'Project' },
] as const;
const KIND_DESCRIPTIONS: Record<ProjectKind, string> = {
  script:
    'A script runs from top to bottom and shows each value beside its line. It’s the quickest way to try an idea.',
  project:
    'A project has several files and a standard project file, so it also opens in Visual Studio, Rider and VS Code.',
};

const LABEL_WIDTH = 84;

/** The segments move under the label when large text leaves no room beside it. */
function ChoiceRow<Value extends string>(props: SegmentedControlProps<Value>) {
  const minWidth = LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <Text style={[styles.label, { minWidth }]}>{props.label}</Text>
      <SegmentedControl {...props} style={styles.segments} />
    </View>
  );
}

export function NewProjectSheet({ onClose }: { onClose: () => void }) {
  const projects = useProjectsStore((state) => state.projects);
  const createProject = useProjectsStore((state) => state.createProject);
  const [language, setLanguage] = useState<Language>(projects[0]?.language ?? 'csharp');
  const [kind, setKind] = useState<ProjectKind>('script');
  const names = projects.map(({ name }) => name);
  return (
    <NameSheet
      title="New project"
      testID="new-project-sheet"
      submitLabel="Create"
      isFullHeight
      defaultName={createNameAllocator(names)(`My ${kind}`)}
      getError={(name) => getProjectNameError(name, names)}
      onSubmit={async (name) => showProject(await createProject(name, language, kind))}
      onClose={onClose}
    >
      <Group footer={KIND_DESCRIPTIONS[kind]} separatorInset={14}>
        <ChoiceRow label="Language" options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
        <ChoiceRow label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      </Group>
    </NameSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, padding: 8 },
  label: { flexGrow: 1, paddingLeft: 6 },
  segments: { flexGrow: 2, flexBasis: 168 },
});
