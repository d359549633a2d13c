import type { Callable, CallTarget } from '@twosharp/protocol';

import { getRunStore } from '@/features/run/run-store';
import { defineStore } from '@/state/define-store';

import { getWatchStore } from '../watch-store';
import { type Call, suggestInstanceName } from './call-expression';

export const FORM_TITLES: Record<Call['kind'], string> = {
  instance: 'New instance',
  methodCall: 'Call method',
};

type FormFields = Pick<Call, 'argumentTexts' | 'typeArgumentTexts'> & {
  /** Narrows the current step's list. */
  filter: string;
  instanceName: string;
  wasSubmitted: boolean;
};

/** The form has three steps: a target, one of its callables, and the arguments. It is closed while `kind` is null. */
export interface CallFormState extends FormFields {
  kind: Call['kind'] | null;
  target: CallTarget | null;
  callable: Callable | null;
  open: (kind: Call['kind']) => void;
  selectTarget: (target: CallTarget) => void;
  selectCallable: (callable: Callable) => void;
  update: (changes: Partial<FormFields>) => void;
  goBack: () => void;
  close: () => void;
}

const CLOSED_FORM = {
  kind: null,
  target: null,
  callable: null,
  argumentTexts: {},
  typeArgumentTexts: {},
  filter: '',
  instanceName: '',
  wasSubmitted: false,
};

export const [useCallFormStore] = defineStore<CallFormState>((services) => (set, get) => {
  const watchStore = getWatchStore(services);
  const getOnlyCallable = ({ callables }: CallTarget) =>
    callables.length === 1 ? (callables[0] ?? null) : null;

  getRunStore(services).subscribe(({ projectId }, previous) => {
    if (projectId !== previous.projectId) set(CLOSED_FORM);
  });

  return {
    ...CLOSED_FORM,
    open(kind) {
      set({ ...CLOSED_FORM, kind });
      watchStore.getState().update({ isFull: true });
    },
    selectTarget(target) {
      const usedNames = watchStore.getState().entries.map(({ name }) => name);
      set({
        target,
        filter: '',
        callable: getOnlyCallable(target),
        instanceName: suggestInstanceName(target.name, usedNames),
      });
    },
    selectCallable: (callable) => set({ callable }),
    update: (changes) => set(changes),
    goBack() {
      const { target, callable } = get();
      if (!target) set(CLOSED_FORM);
      else
        set({
          callable: null,
          filter: '',
          wasSubmitted: false,
          target: callable && !getOnlyCallable(target) ? target : null,
        });
    },
    close: () => set(CLOSED_FORM),
  };
});
