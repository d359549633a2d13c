import { ActionSheet } from '@/components/action-sheet';
import { useServices } from '@/services/services';

import { useWatchStore } from './watch-store';

/** The actions for one entry. Render it outside the panel, which remounts when the window crosses the breakpoint. */
export function EntryMenu() {
  const { copyText } = useServices();
  const { entries, results, menuEntryId, putEntry, removeEntry, update } = useWatchStore((state) => state);
  const entry = entries.find(({ entryId }) => entryId === menuEntryId);
  if (!entry) return null;

  const { entryId, expression, name } = entry;
  const root = results[entryId]?.node;
  return (
    <ActionSheet
      title={name ?? expression}
      onClose={() => update({ menuEntryId: null })}
      actions={[
        { label: 'Evaluate again', icon: 'refresh', onPress: () => putEntry(entry) },
        { label: 'Edit', icon: 'pencil-outline', onPress: () => update({ draft: { expression, entryId } }) },
        {
          label: 'Copy value',
          icon: 'copy-outline',
          disabled: !root,
          onPress: () => void copyText(root?.text ?? ''),
        },
        { label: 'Remove', icon: 'trash-outline', isDestructive: true, onPress: () => removeEntry(entryId) },
      ]}
    />
  );
}
