import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';

import { FailureBanner } from './failure-banner';
import { useAction } from './use-action';

interface NameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** Used when the field is left empty. */
  defaultName?: string;
  hint?: string;
  isPath?: boolean;
  isFullHeight?: boolean;
  getError: (name: string) => string | null;
  onSubmit: (name: string) => void | Promise<void>;
  onClose: () => void;
  testID: string;
  /** Further fields. */
  children?: ReactNode;
}

/** A form for one name, which is validated as it is typed. */
export function NameSheet({
  title,
  submitLabel,
  initialName = '',
  defaultName = '',
  hint,
  isPath,
  isFullHeight,
  getError,
  onSubmit,
  onClose,
  testID,
  children,
}: NameSheetProps) {
  const [text, setText] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { isBusy, failure, runAction } = useAction();
  const name = text.trim() || defaultName;
  const error = isBusy ? null : getError(name);
  // An empty name, or a path that ends before its extension, is unfinished and not yet wrong.
  const isUnfinished =
    name === '' || (isPath && /(\/|\.[a-z]{0,2})$/i.test(name) && !error?.includes('exists'));

  function submit(): void {
    setWasSubmitted(true);
    if (error !== null) return;
    runAction('That couldn’t be saved', async () => {
      await onSubmit(name);
      onClose();
    });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isFullHeight={isFullHeight}
      testID={testID}
      footer={<Button label={submitLabel} variant="primary" isBusy={isBusy} onPress={submit} />}
    >
      <FailureBanner failure={failure} />
      <TextField
        label="Name"
        // A sheet receives new props one commit late, which would move the cursor of a controlled native field.
        defaultValue={initialName}
        onChangeText={setText}
        placeholder={defaultName}
        error={wasSubmitted || !isUnfinished ? error : null}
        isCode={isPath}
        // File names may be in any script, which the keyboards for code do not offer.
        keyboardType="default"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus={!isPath}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
      />
      {hint && (
        <Text variant="label" color="tertiaryForeground" style={{ marginTop: -12, paddingHorizontal: 14 }}>
          {hint}
        </Text>
      )}
      {children}
    </Sheet>
  );
}
