import { Banner } from '@/components/banner';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { Group } from '@/components/group';
import { PanelScrollView } from '@/components/panel-scroll-view';
import { Row } from '@/components/row';
import { TextField } from '@/components/text-field';
import { requestEngine } from '@/features/run/request-engine';
import { useRunStore } from '@/features/run/run-store';
import { useServices } from '@/services/services';
import { useAsyncResult } from '@/state/use-async-result';

import { ArgumentsStep } from './arguments-step';
import type { Call } from './call-expression';
import { useCallFormStore } from './call-form-store';

/** A longer list gets a filter field. */
const MAX_UNFILTERED_COUNT = 10;
const MAX_ROW_COUNT = 60;

/** New instance and Call method. */
export function CallForm({ kind }: Pick<Call, 'kind'>) {
  const target = useCallFormStore((state) => state.target);
  const callable = useCallFormStore((state) => state.callable);
  const selectCallable = useCallFormStore((state) => state.selectCallable);
  if (!target) return <TargetStep kind={kind} />;
  if (callable) return <ArgumentsStep kind={kind} target={target} callable={callable} />;
  const choices = target.callables.map((choice) => ({
    title: choice.signature,
    onPress: () => selectCallable(choice),
  }));
  return (
    <ChoiceList
      heading={kind === 'instance' ? 'Choose a constructor' : 'Choose a method'}
      choices={choices}
    />
  );
}

function TargetStep({ kind }: Pick<Call, 'kind'>) {
  const services = useServices();
  const runKey = useRunStore((state) => `${state.runState}:${state.exitCode}`);
  const selectTarget = useCallFormStore((state) => state.selectTarget);
  const { value, error, retry } = useAsyncResult(`${kind}:${runKey}`, () =>
    requestEngine(services, 'getCallTargets', { kind }),
  );
  if (error) {
    return (
      <PanelScrollView>
        <Banner
          tone="warning"
          title="This needs a running program"
          message="Fix any errors and run it first."
          action={{ label: 'Try again', onPress: retry }}
        />
      </PanelScrollView>
    );
  }
  if (!value) return <LoadingState label="Waiting for the program" />;
  if (value.targets.length === 0) {
    return (
      <EmptyState
        icon="cube-outline"
        title="Nothing to call yet"
        message="Write a method, or make an object with New instance."
      />
    );
  }
  const choices = value.targets.map((target) => ({
    title: target.name || 'This script',
    subtitle: target.description,
    onPress: () => selectTarget(target),
  }));
  return (
    <ChoiceList
      heading={kind === 'instance' ? 'Choose a type' : 'Choose an object or a type'}
      choices={choices}
    />
  );
}

interface Choice {
  title: string;
  subtitle?: string;
  onPress: () => void;
}

function ChoiceList({ heading, choices }: { heading: string; choices: Choice[] }) {
  const update = useCallFormStore((state) => state.update);
  const filter = useCallFormStore((state) => state.filter);
  const matches = choices.filter(({ title }) => title.toLowerCase().includes(filter.trim().toLowerCase()));
  const hiddenCount = matches.length - MAX_ROW_COUNT;
  return (
    <PanelScrollView>
      {(choices.length > MAX_UNFILTERED_COUNT || filter !== '') && (
        <TextField
          label="Filter"
          isLabelHidden
          isCode
          icon="search"
          placeholder="Filter"
          value={filter}
          onChangeText={(text) => update({ filter: text })}
          error={matches.length === 0 ? 'Nothing has this name.' : null}
        />
      )}
      {matches.length > 0 && (
        <Group
          heading={heading}
          separatorInset={14}
          footer={hiddenCount > 0 ? `Filter to see ${hiddenCount} more.` : undefined}
        >
          {matches.slice(0, MAX_ROW_COUNT).map((choice, index) => (
            <Row key={index} isCode hasChevron {...choice} />
          ))}
        </Group>
      )}
    </PanelScrollView>
  );
}
