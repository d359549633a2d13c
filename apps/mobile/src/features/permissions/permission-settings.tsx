import { Banner } from '@/components/banner';
import { Group } from '@/components/group';
import { Presence } from '@/components/presence';
import { Row, SwitchRow } from '@/components/row';
import { useProjectsStore } from '@/features/projects/projects-store';
import { useServices } from '@/services/services';

import { permissionSchema, permissionTexts } from './permissions';
import { isSameRequest, usePermissionsStore } from './permissions-store';

/** Lists what each project has asked for, with a switch to allow or revoke it. */
export function PermissionSettings({ projectId }: { projectId?: string }) {
  const { openSystemSettings } = useServices();
  const projects = useProjectsStore((state) => state.projects);
  const { decisions, decide, saveError, saveDecisions } = usePermissionsStore((state) => state);

  const rows = projects
    .filter(({ id }) => projectId === undefined || id === projectId)
    .flatMap(({ id, name }) =>
      permissionSchema.options.flatMap((permission) => {
        const decision = decisions.find((other) => isSameRequest(other, { projectId: id, permission }));
        return decision ? [{ decision, projectName: name }] : [];
      }),
    );
  const footer =
    rows.length === 0
      ? 'A program asks before it first uses the motion sensors, health data or sharing. Your answers will appear here.'
      : 'Health data must also be allowed in the system settings.';
  return (
    <>
      <Group heading={projectId === undefined ? 'Program permissions' : undefined} footer={footer}>
        {rows.map(({ decision, projectName }) => (
          <SwitchRow
            key={`${decision.projectId} ${decision.permission}`}
            title={permissionTexts[decision.permission].name}
            subtitle={projectName}
            icon={permissionTexts[decision.permission].icon}
            isOn={decision.isAllowed}
            onChange={(isAllowed) => void decide({ ...decision, isAllowed })}
          />
        ))}
        <Row title="System settings" icon="settings-outline" hasChevron onPress={openSystemSettings} />
      </Group>
      <Presence>
        {saveError !== null && (
          <Banner
            tone="error"
            title="The permissions aren’t saved"
            message={saveError}
            action={{ label: 'Try again', onPress: () => void saveDecisions() }}
          />
        )}
      </Presence>
    </>
  );
}
