import type { EditorEventOf, SearchOptions } from '@twosharp/protocol/editor-page';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, IconButton } from '@/components/button';
import { Chip } from '@/components/chip';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useBackButton } from '@/components/use-back-button';

import type { EditorController } from '../editor-controller';

const FLAGS = [
  ['isCaseSensitive', 'Match case'],
  ['isWholeWord', 'Whole word'],
  ['isRegularExpression', 'Regular expression'],
] as const;

function describeResult({
  isValid,
  matchCount,
  matchNumber,
  isTruncated,
}: EditorEventOf<'searchResult'>): string {
  if (!isValid) return 'Invalid';
  if (matchCount === 0) return 'None';
  const total = `${matchCount}${isTruncated ? '+' : ''}`;
  return matchNumber > 0 ? `${matchNumber} of ${total}` : total;
}

export function FindBar({ editor, request }: { editor: EditorController; request: { initialText: string } }) {
  const inputRef = useRef<TextInput>(null);
  const result = useStore(editor.store, (state) => state.searchResult);
  const isPageReady = useStore(editor.store, (state) => state.isPageReady);
  const [isExpanded, setIsExpanded] = useState(false);
  const [options, setOptions] = useState<SearchOptions>({
    text: request.initialText,
    replacement: '',
    isCaseSensitive: false,
    isWholeWord: false,
    isRegularExpression: false,
  });
  const hasMatches = !!result?.matchCount;
  const close = () => editor.closeFind();

  useEffect(() => inputRef.current?.focus(), [request]);
  useEffect(() => editor.send({ type: 'setSearch', options }), [editor, options, isPageReady]);
  useBackButton(close, useIsFocused());

  return (
    <View testID="find-bar">
      <View style={styles.row}>
        <IconButton label="Close find" icon="close" onPress={close} />
        <TextField
          ref={inputRef}
          label="Find"
          placeholder="Find"
          isLabelHidden
          isCode
          selectTextOnFocus
          returnKeyType="search"
          submitBehavior="submit"
          value={options.text}
          onChangeText={(text) => setOptions({ ...options, text })}
          onSubmitEditing={() => editor.runAction('findNext')}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && close()}
          style={styles.field}
          trailing={
            <Text
              testID="match-count"
              aria-live="polite"
              variant="caption"
              color={hasMatches ? 'tertiaryForeground' : 'errorForeground'}
              maxFontSizeMultiplier={1.2}
              style={styles.count}
            >
              {options.text !== '' && result && describeResult(result)}
            </Text>
          }
        />
        <IconButton
          label="Previous match"
          icon="chevron-up"
          disabled={!hasMatches}
          onPress={() => editor.runAction('findPrevious')}
        />
        <IconButton
          label="Next match"
          icon="chevron-down"
          disabled={!hasMatches}
          onPress={() => editor.runAction('findNext')}
        />
        <IconButton
          label="Replace and options"
          icon="swap-horizontal"
          isSelected={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <>
          <View style={[styles.row, styles.replaceRow]}>
            <TextField
              label="Replace with"
              placeholder="Replace with"
              isLabelHidden
              isCode
              value={options.replacement}
              onChangeText={(replacement) => setOptions({ ...options, replacement })}
              style={styles.field}
            />
            <Button
              label="Replace"
              size="small"
              disabled={!hasMatches}
              onPress={() => editor.runAction('replaceNext')}
            />
            <Button
              label="All"
              aria-label="Replace all"
              size="small"
              disabled={!hasMatches}
              onPress={() => editor.runAction('replaceAll')}
            />
          </View>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.flags}
          >
            {FLAGS.map(([flag, label]) => (
              <Chip
                key={flag}
                label={label}
                isSelected={options[flag]}
                onPress={() => setOptions({ ...options, [flag]: !options[flag] })}
              />
            ))}
          </ScrollView>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 2, paddingRight: 8, paddingVertical: 3 },
  replaceRow: { gap: 6, paddingLeft: 12, paddingRight: 12 },
  field: { flex: 1 },
  count: { paddingRight: 10 },
  flags: { gap: 6, paddingHorizontal: 12 },
});
