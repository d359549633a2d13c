import { FRAMEWORK_NAMES } from '@twosharp/protocol';
import type { FrameworkName, LangVersion, Language } from '@twosharp/protocol';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/banner';
import { Group } from '@/components/group';
import type { IconName } from '@/components/icon';
import { Row, SwitchRow } from '@/components/row';
import { SegmentedControl } from '@/components/segmented-control';
import { Sheet } from '@/components/sheet';

import { formatCount } from '../format';
import { hasReferenceDirective, setFrameworkReference } from '../model/edit-contents';
import { useWorkspaceStore } from '../workspace-store';
import type { OpenProject } from '../workspace-view';
import { CompileOrderSheet } from './compile-order-sheet';

const VERSION_OPTIONS: Record<Language, { value: LangVersion; label: string }[]> = {
  csharp: [
    { value: '6', label: 'C# 6' },
    { value: '7', label: 'C# 7' },
    { value: 'latest', label: 'Latest' },
  ],
  fsharp: [
    { value: '4', label: 'F# 4' },
    { value: 'latest', label: 'Latest' },
  ],
};

const FRAMEWORK_DETAILS: Record<FrameworkName, { icon: IconName; subtitle: string }> = {
  'Twosharp.UI': { icon: 'apps-outline', subtitle: 'Controls and layouts' },
  'Twosharp.NativeUI': { icon: 'phone-portrait-outline', subtitle: 'The platform’s own controls' },
  'Twosharp.Drawing': { icon: 'brush-outline', subtitle: 'Shapes, images and plots' },
  'Twosharp.Game2D': { icon: 'game-controller-outline', subtitle: 'Sprites and collisions' },
  'Twosharp.Game3D': { icon: 'cube-outline', subtitle: 'Meshes, lights and physics' },
  'Twosharp.Devices': { icon: 'compass-outline', subtitle: 'Sensors, sharing and health' },
};

export function ProjectSettings({ project }: { project: OpenProject }) {
  const setLangVersion = useWorkspaceStore((state) => state.setLangVersion);
  const applyEdit = useWorkspaceStore((state) => state.applyEdit);
  const compileCount = useWorkspaceStore((state) => state.compilePaths.length);
  const isScript = project.kind === 'script';
  const references = useWorkspaceStore(
    useShallow(({ files }) => {
      if (!isScript) return project.references;
      const text = files.find(({ id }) => id === project.entryFileId)?.content ?? '';
      return FRAMEWORK_NAMES.filter((framework) => hasReferenceDirective(text, framework));
    }),
  );
  const [isOrdering, setIsOrdering] = useState(false);

  return (
    <>
      {project.language === 'fsharp' && !isScript && compileCount > 1 && (
        <Group footer="An F# file can use only the files that compile before it.">
          <Row title="Compile order" icon="swap-vertical" hasChevron onPress={() => setIsOrdering(true)} />
        </Group>
      )}
      <Group heading="Language version">
        <SegmentedControl
          label="Language version"
          options={VERSION_OPTIONS[project.language]}
          value={project.langVersion}
          onChange={setLangVersion}
          style={styles.segments}
        />
      </Group>
      <Group
        heading="Frameworks"
        footer={isScript ? 'Each one is an #r line at the top of the script.' : undefined}
      >
        {FRAMEWORK_NAMES.map((framework) => (
          <SwitchRow
            key={framework}
            title={framework}
            {...FRAMEWORK_DETAILS[framework]}
            isOn={references.includes(framework)}
            disabled={isScript && project.entryFileId === null}
            onChange={(isOn) => applyEdit((contents) => setFrameworkReference(contents, framework, isOn))}
          />
        ))}
      </Group>
      {isOrdering && <CompileOrderSheet onClose={() => setIsOrdering(false)} />}
    </>
  );
}

const MAX_PROBLEM_COUNT = 100;

/** Tells what the project file asks for that the app cannot honour. */
export function ProjectProblems() {
  const diagnostics = useWorkspaceStore((state) => state.projectDiagnostics);
  const [isExpanded, setIsExpanded] = useState(false);
  const [first] = diagnostics;
  if (!first) return null;
  return (
    <>
      <Banner
        testID="project-problems"
        tone="warning"
        title={`${formatCount(diagnostics.length, 'warning')} in ${first.path}`}
        message={first.message}
        action={
          diagnostics.length > 1 ? { label: 'Show all', onPress: () => setIsExpanded(true) } : undefined
        }
        style={styles.problems}
      />
      {isExpanded && (
        <Sheet title="Warnings" testID="project-problems-sheet" onClose={() => setIsExpanded(false)}>
          <Group separatorInset={14}>
            {diagnostics.slice(0, MAX_PROBLEM_COUNT).map(({ message, path, line }, index) => (
              <Row key={index} title={message} subtitle={`${path}, line ${line}`} />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { backgroundColor: 'transparent' },
  problems: { marginBottom: 20 },
});
