import { Group } from './group';
import type { IconName } from './icon';
import { Row } from './row';
import { Sheet } from './sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  subtitle?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu. It calls `onClose` before the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Group>
        {actions.map(({ label, onPress, ...action }) => (
          <Row
            key={label}
            title={label}
            {...action}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
