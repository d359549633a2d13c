import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/button';
import { Chip } from '@/components/chip';
import { TextField } from '@/components/text-field';

import { ArrowKeys } from './arrow-keys';
import { useConsoleStore } from './console-store';

/** The field for `Console.ReadLine` and `Console.ReadKey`. It never takes the focus, which the editor may hold. */
export function ConsoleInput({ kind }: { kind: 'line' | 'key' }) {
  const submitInput = useConsoleStore((state) => state.submitInput);
  const [text, setText] = useState('');

  function submit(submittedText: string): void {
    submitInput(submittedText);
    setText('');
  }

  return (
    <TextField
      label="Console input"
      isLabelHidden
      isCode
      // A program may ask for a name in any script.
      keyboardType="default"
      placeholder={kind === 'key' ? 'Key' : 'Type a line'}
      value={text}
      onChangeText={kind === 'key' ? submit : setText}
      onSubmitEditing={() => submit(text)}
      submitBehavior="submit"
      blurOnSubmit={false}
      enterKeyHint="send"
      trailing={
        <>
          {kind === 'key' && <ArrowKeys onPress={submit} />}
          {kind === 'line' && text === '' && <Chip label="End input" onPress={() => submitInput(null)} />}
          <IconButton
            label="Send input"
            icon={kind === 'key' ? 'return-down-back' : 'arrow-up'}
            variant="primary"
            onPress={() => submit(text)}
          />
        </>
      }
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: 8, paddingBottom: 8 } });
