import { z } from 'zod';

import { getErrorMessage } from '@/features/projects/error-message';
import { getProjectsStore } from '@/features/projects/projects-store';
import { defineAppDocument } from '@/features/projects/storage/documents';
import { defineStore } from '@/state/define-store';

import { type Permission, permissionSchema } from './permissions';

const decisionSchema = z.object({
  projectId: z.string(),
  permission: permissionSchema,
  isAllowed: z.boolean(),
});
type Decision = z.infer<typeof decisionSchema>;

const decisionsDocument = defineAppDocument({
  name: 'permissions',
  label: 'permissions',
  version: 1,
  schema: z.array(decisionSchema),
});

export type PermissionRequest = Omit<Decision, 'isAllowed'>;

export interface PermissionsState {
  decisions: readonly Decision[];
  /** The unanswered requests, oldest first. The first one is on screen. */
  requests: readonly PermissionRequest[];
  /** The project whose permissions are open in a sheet. */
  sheetProjectId: string | null;
  saveError: string | null;
  /** Resolves to the user's decision, asking only if there is none. Concurrent requests share one prompt. */
  requestPermission: (projectId: string, permission: Permission) => Promise<boolean>;
  /** Records a decision, and answers any request for it. Never rejects: see `saveError`. */
  decide: (decision: Decision) => Promise<void>;
  saveDecisions: () => Promise<void>;
  /** Refuses the unanswered requests without recording a decision. */
  cancelRequests: () => void;
  setSheetProject: (projectId: string | null) => void;
}

export function isSameRequest(first: PermissionRequest, second: PermissionRequest): boolean {
  return first.projectId === second.projectId && first.permission === second.permission;
}

export const [usePermissionsStore, getPermissionsStore] = defineStore<PermissionsState>(
  (services) => (set, get, store) => {
    const projectsStore = getProjectsStore(services);
    const loading = decisionsDocument.read(services).then((decisions) => set({ decisions: decisions ?? [] }));

    const findDecision = (request: PermissionRequest) =>
      get().decisions.find((decision) => isSameRequest(decision, request));
    const isPending = (request: PermissionRequest) =>
      get().requests.some((other) => isSameRequest(other, request));

    function waitUntilAnswered(request: PermissionRequest): Promise<void> {
      return new Promise((resolve) => {
        const unsubscribe = store.subscribe(() => {
          if (isPending(request)) return;
          unsubscribe();
          resolve();
        });
      });
    }

    async function saveDecisions(): Promise<void> {
      const saveError = await decisionsDocument
        .write(services, [...get().decisions])
        .then(() => null, getErrorMessage);
      set({ saveError });
    }

    function deleteOrphanedDecisions(): void {
      const { status, projects } = projectsStore.getState();
      if (status !== 'ready') return;
      const decisions = get().decisions.filter(({ projectId }) =>
        projects.some(({ id }) => id === projectId),
      );
      if (decisions.length === get().decisions.length) return;
      set({ decisions });
      void saveDecisions();
    }

    void loading.then(deleteOrphanedDecisions);
    projectsStore.subscribe(deleteOrphanedDecisions);

    return {
      decisions: [],
      requests: [],
      sheetProjectId: null,
      saveError: null,
      async requestPermission(projectId, permission) {
        const request = { projectId, permission };
        await loading;
        if (!findDecision(request)) {
          if (!isPending(request)) set({ requests: [...get().requests, request] });
          await waitUntilAnswered(request);
        }
        return findDecision(request)?.isAllowed ?? false;
      },
      async decide(decision) {
        await loading;
        set({
          decisions: [...get().decisions.filter((other) => !isSameRequest(other, decision)), decision],
          requests: get().requests.filter((request) => !isSameRequest(request, decision)),
        });
        await saveDecisions();
      },
      saveDecisions,
      cancelRequests: () => set({ requests: [] }),
      setSheetProject: (sheetProjectId) => set({ sheetProjectId }),
    };
  },
);
