import { useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/button';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { Separator } from '@/components/group';
import { Logo } from '@/components/logo';
import { ProgressRing } from '@/components/progress-ring';
import { Header } from '@/components/screen';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useImportStore } from '@/features/import-export/import-store';
import { metrics } from '@/theme';

import { FailureBanner } from '../failure-banner';
import { getComparisonKey } from '../model/paths';
import { useProjectsStore } from '../projects-store';
import { StorageBanners } from '../storage-banners';
import { TAB_BAR_HEIGHT, useTabBarOffset } from './home-layout-metrics';
import { useHomeState } from './home-state';
import { ProjectRow } from './project-row';
import { Welcome } from './welcome';

const CLOCK_INTERVAL_MS = 30_000;

function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

function RowSeparator() {
  return <Separator inset={60} />;
}

interface ProjectListProps {
  isSidebar?: boolean;
  selectedProjectId?: string;
}

export function ProjectList({ isSidebar, selectedProjectId }: ProjectListProps) {
  const status = useProjectsStore((state) => state.status);
  const projects = useProjectsStore((state) => state.projects);
  const loadProjects = useProjectsStore((state) => state.loadProjects);
  const startImport = useImportStore((state) => state.startImport);
  const { query, setQuery, showDialog, isBusy, failure, runAction, dismissFailure } = useHomeState();
  const now = useCurrentTime();
  const paddingBottom = useTabBarOffset() + TAB_BAR_HEIGHT + metrics.pageMargin;
  const queryKey = getComparisonKey(query.trim());
  const matches = projects.filter(({ name, entryPath }) =>
    getComparisonKey(`${name}\n${entryPath}`).includes(queryKey),
  );

  function renderEmptyState() {
    if (status === 'loading') return <LoadingState label="Loading projects" />;
    if (status === 'failed') {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="Your projects couldn’t be read"
          message="Nothing was changed or deleted."
        >
          <Button
            label="Try again"
            variant="primary"
            onPress={() => runAction('That didn’t work', loadProjects)}
          />
        </EmptyState>
      );
    }
    if (projects.length > 0) {
      return (
        <EmptyState
          icon="search"
          title="No matches"
          message={`No project’s name contains “${query.trim()}”.`}
        />
      );
    }
    if (!isSidebar) return <Welcome />;
    return (
      <Text variant="detail" color="tertiaryForeground" style={styles.placeholder}>
        Your scripts and projects appear here.
      </Text>
    );
  }

  return (
    <>
      <Header title="Twosharp" leading={<Logo size={25} />}>
        {isBusy && (
          <View role="progressbar" aria-label="Working" style={styles.progress}>
            <ProgressRing size={18} />
          </View>
        )}
        <IconButton
          label="Import"
          icon="download-outline"
          variant="secondary"
          size={40}
          onPress={() => startImport()}
        />
      </Header>
      <FlatList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ProjectRow
            project={item}
            now={now}
            isSelected={item.id === selectedProjectId}
            isSidebar={isSidebar}
            onShowDialog={showDialog}
          />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {selectedProjectId === undefined && <StorageBanners />}
            <FailureBanner failure={failure} onDismiss={dismissFailure} />
            {projects.length > 0 && (
              <TextField
                label="Search projects"
                isLabelHidden
                icon="search"
                placeholder="Search"
                value={query}
                onChangeText={setQuery}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                trailing={
                  query !== '' && (
                    <IconButton label="Clear search" icon="close-circle" onPress={() => setQuery('')} />
                  )
                }
              />
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
        ItemSeparatorComponent={RowSeparator}
        initialNumToRender={14}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  listHeader: { gap: 8, paddingHorizontal: metrics.pageMargin, paddingVertical: 8 },
  progress: { marginRight: 8 },
  placeholder: { paddingHorizontal: metrics.pageMargin },
});
