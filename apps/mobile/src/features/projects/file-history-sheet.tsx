import { useState } from 'react';

import { Button } from '@/components/button';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { Group } from '@/components/group';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useAsyncResult } from '@/state/use-async-result';

import { getErrorMessage } from './error-message';
import { FilePreview } from './file-preview';
import { formatCount, formatDateTime } from './format';
import { replaceFileContent } from './model/edit-contents';
import { getBaseName } from './model/paths';
import type { SourceFile } from './model/project';
import { type FileVersion, MAX_VERSION_COUNT, RECENT_VERSION_COUNT } from './storage/file-history';
import { useStorageStore } from './storage/storage-store';
import { useWorkspaceStore } from './workspace-store';

function describeVersion({ content, encoding }: SourceFile): string {
  if (encoding === 'base64') return `${Math.ceil((content.length * 0.75) / 1024)} KB`;
  return formatCount(content.trimEnd().split('\n').length, 'line');
}

/** Lists the earlier versions of a file of the open project, to preview and restore. */
export function FileHistorySheet({ fileId, onClose }: { fileId: string; onClose: () => void }) {
  const repository = useStorageStore((state) => state.repository);
  const { projectId, files, save, applyEdit } = useWorkspaceStore((state) => state);
  const [selected, setSelected] = useState<FileVersion | null>(null);
  const file = files.find(({ id }) => id === fileId);
  const {
    value: versions,
    error,
    retry,
  } = useAsyncResult(fileId, async () => {
    await save();
    return repository.readHistory(projectId ?? '', fileId);
  });

  if (!file) return null;

  function restoreVersion(version: FileVersion): void {
    applyEdit((contents) => replaceFileContent(contents, fileId, version.file));
    onClose();
  }

  function renderList() {
    if (error) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="The history couldn’t be read"
          message={getErrorMessage(error)}
        >
          <Button label="Try again" variant="primary" onPress={retry} />
        </EmptyState>
      );
    }
    if (!versions) return <LoadingState label="Loading history" />;
    if (versions.length === 0) {
      return (
        <EmptyState
          icon="time-outline"
          title="No earlier versions"
          message="Twosharp keeps a version every few minutes as you edit, and before a large deletion."
        />
      );
    }
    return (
      <Group
        footer={`The ${RECENT_VERSION_COUNT} latest versions are kept, then one a day, up to ${MAX_VERSION_COUNT} in all.`}
      >
        {versions.map((version) => (
          <Row
            key={version.time}
            testID="file-version"
            icon="time-outline"
            title={formatDateTime(version.time)}
            subtitle={describeVersion(version.file)}
            hasChevron
            onPress={() => setSelected(version)}
          />
        ))}
      </Group>
    );
  }

  return (
    <Sheet
      title={selected ? formatDateTime(selected.time) : `History of ${getBaseName(file.path)}`}
      testID="file-history-sheet"
      isFullHeight={selected !== null}
      onClose={onClose}
      onBack={selected ? () => setSelected(null) : undefined}
      footer={
        selected && (
          <Button label="Restore this version" variant="primary" onPress={() => restoreVersion(selected)} />
        )
      }
    >
      {selected ? (
        <>
          <Text variant="label" color="tertiaryForeground">
            {file.encoding === 'base64' ? '' : 'Marked lines aren’t in the file now. '}
            Restoring keeps the current version in the history.
          </Text>
          <FilePreview file={selected.file} currentText={file.content} />
        </>
      ) : (
        renderList()
      )}
    </Sheet>
  );
}
