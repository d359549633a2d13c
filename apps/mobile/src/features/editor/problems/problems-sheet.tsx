import type { Diagnostic } from '@twosharp/protocol';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Separator } from '@/components/group';
import { Icon, type IconName } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatCount } from '@/features/projects/format';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { type ColorName, metrics } from '@/theme';

import type { EditorController } from '../editor-controller';
import { useProblems } from './use-problems';

const SEVERITIES: Record<Diagnostic['severity'], { label: string; icon: IconName; color: ColorName }> = {
  error: { label: 'Error', icon: 'alert-circle', color: 'errorForeground' },
  warning: { label: 'Warning', icon: 'warning', color: 'warningForeground' },
  info: { label: 'Note', icon: 'information-circle', color: 'tertiaryForeground' },
};

/** Shows the number of errors, or else of warnings. Without either it shows nothing. */
export function ProblemsButton({ editor }: { editor: EditorController }) {
  const problems = useProblems();
  const severity = problems[0]?.severity;
  if (!severity || severity === 'info') return null;
  const { label, icon, color } = SEVERITIES[severity];
  const count = problems.filter((problem) => problem.severity === severity).length;
  return (
    <Touchable
      aria-label={`Problems: ${formatCount(count, label.toLowerCase())}`}
      onPress={() => editor.openSheet({ type: 'problems' })}
      style={styles.button}
    >
      <Icon name={icon} size={16} color={color} />
      <Text variant="codeSmall" color={color} maxFontSizeMultiplier={1.4}>
        {count > 99 ? '99+' : count}
      </Text>
    </Touchable>
  );
}

function ProblemRow({ problem, onPress }: { problem: Diagnostic; onPress: () => void }) {
  const { label, icon, color } = SEVERITIES[problem.severity];
  return (
    <Touchable
      aria-label={`${label} in ${problem.path}, line ${problem.line}: ${problem.message}`}
      feedback="fill"
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} size={19} color={color} />
      <View style={styles.texts}>
        <Text variant="detail">{problem.message}</Text>
        <Text variant="codeSmall" color="tertiaryForeground">
          {[`${problem.path}:${problem.line}`, problem.code].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}

export function ProblemsSheet({ editor }: { editor: EditorController }) {
  const problems = useProblems();
  const projectFileName = useWorkspaceStore((state) => state.project?.projectFileName);

  function openProblem(problem: Diagnostic) {
    if (problem.path === projectFileName) editor.openProjectScreen();
    else editor.revealRange(problem);
  }

  return (
    <Sheet title="Problems" testID="problems-sheet" isScrollable={false} onClose={editor.closeSheet}>
      <FlatList
        data={problems}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={() => <Separator inset={47} />}
        renderItem={({ item }) => <ProblemRow problem={item} onPress={() => openProblem(item)} />}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-circle-outline"
            title="No problems"
            message="Errors and warnings from every file appear here."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: metrics.touchTarget,
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  list: { paddingTop: 4, paddingBottom: metrics.pageMargin },
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: metrics.pageMargin, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
});
