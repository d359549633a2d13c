import { ActionSheet } from '@/components/action-sheet';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { shareProject } from '@/features/import-export/share';
import { useServices } from '@/services/services';

import { getProjectNameError } from '../model/names';
import { NameSheet } from '../name-sheet';
import { showProjectScreen } from '../navigation';
import { useProjectsStore } from '../projects-store';
import { useHomeState } from './home-state';
import { NewProjectSheet } from './new-project-sheet';

export function HomeDialogs() {
  const { dialog, showDialog, isBusy, runAction } = useHomeState();
  const services = useServices();
  const { projects, renameProject, duplicateProject, deleteProject } = useProjectsStore((state) => state);
  const close = () => showDialog(null);

  if (!dialog) return null;
  if (dialog.type === 'new') return <NewProjectSheet onClose={close} />;
  const { type, project } = dialog;
  if (type === 'rename') {
    const otherNames = projects.filter(({ id }) => id !== project.id).map(({ name }) => name);
    return (
      <NameSheet
        title={`Rename ${project.kind}`}
        testID="rename-project-sheet"
        submitLabel="Rename"
        initialName={project.name}
        getError={(name) => getProjectNameError(name, otherNames)}
        onSubmit={(name) => renameProject(project.id, name)}
        onClose={close}
      />
    );
  }
  if (type === 'delete') {
    return (
      <ConfirmDialog
        title={`Delete “${project.name}”?`}
        message="Its files and their history will be removed from this device. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        onCancel={close}
        onConfirm={() => {
          close();
          runAction(`“${project.name}” couldn’t be deleted`, () => deleteProject(project.id));
        }}
      />
    );
  }
  return (
    <ActionSheet
      title={project.name}
      onClose={close}
      actions={[
        {
          label: 'Files and settings',
          icon: 'options-outline',
          onPress: () => showProjectScreen(project.id),
        },
        { label: 'Rename', icon: 'pencil-outline', onPress: () => showDialog({ type: 'rename', project }) },
        {
          label: 'Duplicate',
          disabled: isBusy,
          icon: 'copy-outline',
          onPress: () =>
            runAction(`“${project.name}” couldn’t be duplicated`, () => duplicateProject(project.id)),
        },
        {
          label: 'Export',
          disabled: isBusy,
          icon: 'share-outline',
          onPress: () =>
            runAction(`“${project.name}” couldn’t be exported`, () => shareProject(services, project.id)),
        },
        {
          label: 'Delete',
          disabled: isBusy,
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => showDialog({ type: 'delete', project }),
        },
      ]}
    />
  );
}
