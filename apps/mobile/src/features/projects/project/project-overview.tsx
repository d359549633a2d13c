import { getPathLanguage } from '@twosharp/protocol';
import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { BottomFade } from '@/components/bottom-fade';
import { Button, IconButton } from '@/components/button';
import { Header, navigateBack } from '@/components/screen';
import { Text } from '@/components/text';
import { LANGUAGE_NAMES } from '@/components/tile';
import { useImportStore } from '@/features/import-export/import-store';
import { shareProject } from '@/features/import-export/share';
import { useServices } from '@/services/services';
import { metrics, useIsWideWindow } from '@/theme';

import { FailureBanner } from '../failure-banner';
import { formatCount } from '../format';
import { useTabBarOffset } from '../home/home-layout-metrics';
import { getFileType } from '../model/paths';
import { showEditor, useIsAboveEditor } from '../navigation';
import { StorageBanners } from '../storage-banners';
import { useAction } from '../use-action';
import { getWorkspaceStore, useWorkspaceStore } from '../workspace-store';
import type { OpenProject } from '../workspace-view';
import { FileDialogs } from './file-dialogs';
import type { FileDialog } from './file-dialogs';
import { FileCardFooter, FileRow } from './file-row';
import { getTreeRows } from './file-tree';
import type { TreeRow } from './file-tree';
import { ProjectProblems, ProjectSettings } from './project-settings';

/** A larger project starts with its directories collapsed and its list cut, so that the settings stay in reach. */
const INITIAL_ROW_COUNT = 20;

export function ProjectOverview({ project }: { project: OpenProject }) {
  const services = useServices();
  // Selecting only the paths keeps typing in the Editor from rendering this screen beneath it.
  const paths = useWorkspaceStore(useShallow((state) => state.files.map(({ path }) => path)));
  const entryPath = useWorkspaceStore(
    (state) => state.files.find(({ id }) => id === project.entryFileId)?.path,
  );
  const compilePaths = new Set(useWorkspaceStore((state) => state.compilePaths));
  const startImport = useImportStore((state) => state.startImport);
  const { isBusy, failure, runAction, dismissFailure } = useAction();
  const [dialog, setDialog] = useState<FileDialog | null>(null);
  const [isExpandedByDefault] = useState(paths.length <= INITIAL_ROW_COUNT);
  const [toggledDirectories, setToggledDirectories] = useState<string[]>([]);
  const [isListComplete, setIsListComplete] = useState(isExpandedByDefault);
  const isWide = useIsWideWindow();
  const isAboveEditor = useIsAboveEditor(project.id);
  const paddingBottom = useTabBarOffset();

  const allRows = getTreeRows(paths, (path) => toggledDirectories.includes(path) !== isExpandedByDefault);
  const rows = isListComplete ? allRows : allRows.slice(0, INITIAL_ROW_COUNT);

  function getTag({ path, isDirectory }: TreeRow): string | undefined {
    if (path === entryPath) return 'Entry';
    return !isDirectory && getPathLanguage(path) && !compilePaths.has(path) ? 'Not compiled' : undefined;
  }

  function openEditor(path: string | undefined): void {
    const { files, openFile } = getWorkspaceStore(services).getState();
    const file = files.find((candidate) => candidate.path === path);
    if (file) openFile(file.id);
    // Returning to an Editor that opened this screen keeps its undo history.
    if (isAboveEditor) router.dismissTo(`/editor/${project.id}`);
    else showEditor(project.id);
  }

  function openRow({ path, isDirectory }: TreeRow): void {
    if (isDirectory) {
      setIsListComplete(true);
      setToggledDirectories((toggled) =>
        toggled.includes(path) ? toggled.filter((other) => other !== path) : [...toggled, path],
      );
    } else if (getFileType(path) === 'image') {
      setDialog({ type: 'image', path });
    } else {
      openEditor(path);
    }
  }

  const showAllAction = {
    label: `Show ${allRows.length - rows.length} more`,
    icon: 'chevron-down',
    onPress: () => setIsListComplete(true),
  } as const;

  return (
    <>
      <Header
        title={project.name}
        subtitle={`${LANGUAGE_NAMES[project.language]} ${project.kind} · ${formatCount(paths.length, 'file')}`}
        onBack={isWide && !isAboveEditor ? undefined : navigateBack}
      >
        <IconButton
          label="Export"
          icon="share-outline"
          variant="secondary"
          size={40}
          disabled={isBusy}
          onPress={() => runAction('The export failed', () => shareProject(services, project.id))}
        />
      </Header>
      <StorageBanners style={styles.banner} />
      <FailureBanner failure={failure} onDismiss={dismissFailure} style={styles.banner} />
      <View style={styles.list}>
        <FlatList
          data={rows}
          keyExtractor={({ path }) => path}
          renderItem={({ item, index }) => (
            <FileRow
              row={item}
              tag={getTag(item)}
              isFirst={index === 0}
              onPress={openRow}
              onShowMenu={({ path }) => setDialog({ type: 'menu', path })}
            />
          )}
          ListHeaderComponent={
            <>
              <ProjectProblems />
              <Text role="heading" variant="labelStrong" color="tertiaryForeground" style={styles.heading}>
                Files
              </Text>
            </>
          }
          ListFooterComponent={
            <View style={styles.sections}>
              <FileCardFooter
                isFirst={rows.length === 0}
                actions={[
                  ...(rows.length < allRows.length ? [showAllAction] : []),
                  { label: 'Add file', icon: 'add', onPress: () => setDialog({ type: 'new', path: '' }) },
                  { label: 'Import files', icon: 'download-outline', onPress: () => startImport(project.id) },
                ]}
              />
              <ProjectSettings project={project} />
            </View>
          }
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={7}
          contentContainerStyle={styles.content}
        />
        <BottomFade solidHeight={0} />
      </View>
      <View style={[styles.footer, { paddingBottom }]}>
        <Button
          label="Open editor"
          variant="primary"
          onPress={() =>
            openEditor(getWorkspaceStore(services).getState().activeFileId ? undefined : entryPath)
          }
        />
      </View>
      {dialog && (
        <FileDialogs project={project} dialog={dialog} onShowDialog={setDialog} runAction={runAction} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { padding: metrics.pageMargin, paddingBottom: 28 },
  banner: { marginHorizontal: metrics.pageMargin, marginTop: 8 },
  heading: { paddingHorizontal: metrics.pageMargin, paddingBottom: 8 },
  sections: { gap: 24 },
  footer: { paddingHorizontal: metrics.pageMargin },
});
