import { View } from 'react-native';

import { Button, IconButton } from '@/components/button';
import { createStyles, metrics } from '@/theme';

import { ExpressionField } from './expression-field';
import { useCallFormStore } from './form/call-form-store';
import { useWatchSheetInset } from './use-watch-sheet-inset';
import { MAX_ENTRY_COUNT, useWatchStore } from './watch-store';

/** A lower half sheet leaves its room to the values, and offers the two forms when it is expanded. */
const MIN_HEIGHT_FOR_BUTTONS = 320;

export function WatchFooter() {
  const styles = useStyles();
  const { entries, draft, isFull, putEntry, update } = useWatchStore((state) => state);
  const openForm = useCallFormStore((state) => state.open);
  const editedEntry = entries.find(({ entryId }) => entryId === draft.entryId);
  const isAtLimit = entries.length >= MAX_ENTRY_COUNT && !editedEntry;
  const sheetHeight = useWatchSheetInset();
  const isCramped = !isFull && sheetHeight > 0 && sheetHeight < MIN_HEIGHT_FOR_BUTTONS;
  const expression = draft.expression.trim();

  function submit(): void {
    if (expression === '' || isAtLimit) return;
    putEntry({ kind: 'expression', ...editedEntry, expression });
    update({ draft: { expression: '' } });
  }

  return (
    <View style={styles.footer}>
      <ExpressionField
        label="Watch expression"
        isLabelHidden
        placeholder="Add an expression"
        value={draft.expression}
        error={isAtLimit ? `Watch holds ${MAX_ENTRY_COUNT} entries. Remove one to add another.` : null}
        onChangeText={(text) => update({ draft: { ...draft, expression: text } })}
        onFocus={() => update({ isFull: true })}
        onSubmitEditing={submit}
        enterKeyHint="done"
        trailing={
          <IconButton
            label={editedEntry ? 'Save expression' : 'Add expression'}
            icon={editedEntry ? 'checkmark' : 'add'}
            variant="primary"
            disabled={expression === ''}
            onPress={submit}
          />
        }
      />
      <View style={styles.buttons}>
        {editedEntry ? (
          <Button
            size="small"
            label="Cancel editing"
            style={styles.button}
            onPress={() => update({ draft: { expression: '' } })}
          />
        ) : (
          !isCramped && (
            <>
              <Button
                size="small"
                label="New instance"
                style={styles.button}
                disabled={isAtLimit}
                onPress={() => openForm('instance')}
              />
              <Button
                size="small"
                label="Call method"
                style={styles.button}
                disabled={isAtLimit}
                onPress={() => openForm('methodCall')}
              />
            </>
          )
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: 2,
    paddingHorizontal: 10,
    paddingTop: 8,
    paddingBottom: 6,
    borderTopWidth: metrics.hairline,
    borderColor: colors.dividerColor,
  },
  buttons: { flexDirection: 'row', columnGap: 6, flexWrap: 'wrap' },
  button: { flexGrow: 1 },
}));
