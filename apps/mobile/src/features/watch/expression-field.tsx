import type { CompletionItem } from '@twosharp/protocol';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { TextField, type TextFieldProps } from '@/components/text-field';
import { requestEngine } from '@/features/run/request-engine';
import { useServices } from '@/services/services';
import { useAsyncResult } from '@/state/use-async-result';

const MAX_SUGGESTION_COUNT = 12;

/** Splits off the name that is being typed at the end of `expression`. */
function splitLastWord(expression: string): [context: string, word: string] {
  const word = /[\p{L}\p{N}_]*$/u.exec(expression)?.[0] ?? '';
  return [expression.slice(0, expression.length - word.length), word];
}

const OWN_SYMBOL_KINDS: CompletionItem['kind'][] = ['local', 'field', 'property'];

function selectSuggestions(items: CompletionItem[], word: string): CompletionItem[] {
  const getRank = ({ kind, documentationId }: CompletionItem) =>
    (documentationId ? 2 : 0) + (OWN_SYMBOL_KINDS.includes(kind) ? 0 : 1);
  return items
    .filter(({ label }) => label !== word && label.toLowerCase().startsWith(word.toLowerCase()))
    .sort((left, right) => getRank(left) - getRank(right))
    .slice(0, MAX_SUGGESTION_COUNT);
}

function Suggestions({
  expression,
  onChange,
}: {
  expression: string;
  onChange: (expression: string) => void;
}) {
  const services = useServices();
  const [context, word] = splitLastWord(expression);
  // The list depends only on the text before the word, so typing the word filters without a request.
  const { value, isLoading } = useAsyncResult(context, () =>
    requestEngine(services, 'getWatchCompletions', { expression, offset: expression.length }),
  );
  const suggestions = isLoading ? [] : selectSuggestions(value?.items ?? [], word);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      testID="watch-suggestions"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.suggestions}
    >
      {suggestions.map(({ label, insertText }, index) => (
        <Chip key={index} label={label} isCode onPress={() => onChange(context + (insertText ?? label))} />
      ))}
    </ScrollView>
  );
}

interface ExpressionFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  value: string;
  onChangeText: (expression: string) => void;
}

/** A code field that suggests the names that the running program knows. */
export function ExpressionField({ value, onChangeText, ...props }: ExpressionFieldProps) {
  const [isEdited, setIsEdited] = useState(false);
  const endsInName = /(^|[^\p{L}\p{N}_])[\p{L}_][\p{L}\p{N}_]*$|\D\.$|[\p{L}_]\d+\.$/u.test(value);
  return (
    <View>
      <TextField
        isCode
        value={value}
        onChangeText={(text) => {
          setIsEdited(true);
          onChangeText(text);
        }}
        {...props}
      />
      {isEdited && endsInName && <Suggestions expression={value} onChange={onChangeText} />}
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { gap: 6 } });
