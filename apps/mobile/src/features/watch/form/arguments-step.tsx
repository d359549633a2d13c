import { Button } from '@/components/button';
import { PanelScrollView } from '@/components/panel-scroll-view';
import { TextField } from '@/components/text-field';
import { SignatureBox } from '@/features/docs/code-box';
import { useWorkspaceStore } from '@/features/projects/workspace-store';

import { ExpressionField } from '../expression-field';
import { useWatchStore } from '../watch-store';
import { type Call, findMissingNames, formatCall, getInstanceNameError } from './call-expression';
import { useCallFormStore } from './call-form-store';

const EXAMPLE_ARGUMENTS: Partial<Record<string, string>> = {
  string: '"text"',
  char: "'a'",
  bool: 'true',
  int: '42',
  double: '1.5',
  float: '1.5',
  decimal: '1.5m',
};

export function ArgumentsStep({ kind, target, callable }: Pick<Call, 'kind' | 'target' | 'callable'>) {
  const { argumentTexts, typeArgumentTexts, instanceName, wasSubmitted, update, close } = useCallFormStore(
    (state) => state,
  );
  const language = useWorkspaceStore((state) => state.project?.language ?? 'csharp');
  const entries = useWatchStore((state) => state.entries);
  const putEntry = useWatchStore((state) => state.putEntry);

  const call = { kind, target, callable, argumentTexts, typeArgumentTexts };
  const missingNames = findMissingNames(call);
  const name = kind === 'instance' ? instanceName.trim() : undefined;
  const nameError =
    name === undefined
      ? null
      : getInstanceNameError(
          name,
          entries.map((entry) => entry.name),
        );
  const getError = (fieldName: string, message: string) =>
    wasSubmitted && missingNames.includes(fieldName) ? message : null;

  function submit(): void {
    update({ wasSubmitted: true });
    if (missingNames.length > 0 || nameError) return;
    putEntry({ kind, name, expression: formatCall(call, language) });
    close();
  }

  return (
    <PanelScrollView>
      <SignatureBox signature={callable.signature} />
      {[...target.typeParameters, ...callable.typeParameters].map((typeParameter) => (
        <ExpressionField
          key={typeParameter}
          label={`${typeParameter} (a type)`}
          placeholder={
            target.typeParameters.includes(typeParameter) ? 'Such as int' : 'Inferred from the arguments'
          }
          value={typeArgumentTexts[typeParameter] ?? ''}
          error={getError(typeParameter, 'Enter a type.')}
          onChangeText={(text) =>
            update({ typeArgumentTexts: { ...typeArgumentTexts, [typeParameter]: text } })
          }
        />
      ))}
      {callable.parameters.map(({ name: parameterName, typeName, defaultText }) => (
        <ExpressionField
          key={parameterName}
          label={`${parameterName} (${typeName})`}
          placeholder={
            defaultText === undefined
              ? `Such as ${EXAMPLE_ARGUMENTS[typeName] ?? 'a variable'}`
              : `Default: ${defaultText}`
          }
          value={argumentTexts[parameterName] ?? ''}
          error={getError(parameterName, 'Enter a value or an expression.')}
          onChangeText={(text) => update({ argumentTexts: { ...argumentTexts, [parameterName]: text } })}
        />
      ))}
      {kind === 'instance' && (
        <TextField
          label="Instance name"
          isCode
          value={instanceName}
          error={nameError}
          onChangeText={(text) => update({ instanceName: text })}
        />
      )}
      <Button
        variant="primary"
        size="medium"
        label={kind === 'instance' ? 'Create instance' : 'Call'}
        onPress={submit}
      />
    </PanelScrollView>
  );
}
