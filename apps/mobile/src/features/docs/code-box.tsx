import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { CopyButton } from '@/components/copy-button';
import { HighlightedCode } from '@/components/highlighted-code';
import { createStyles, metrics, radius } from '@/theme';

/** A signature, which wraps. */
export function SignatureBox({ signature }: { signature: string }) {
  const styles = useStyles();
  return (
    <View testID="docs-signature" style={[styles.box, styles.code]}>
      <HighlightedCode code={signature} selectable />
    </View>
  );
}

/** A code sample, which scrolls sideways and can be copied. `children` is another action. */
export function SampleBox({ code, children }: { code: string; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, styles.sample]}>
      <ScrollView horizontal contentContainerStyle={styles.code}>
        <HighlightedCode code={code} selectable />
      </ScrollView>
      <View style={styles.actions}>
        {children}
        <View style={styles.copy}>
          <CopyButton label="Copy code" getText={() => code} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    borderRadius: radius.code,
    borderWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: colors.editorBackground,
    overflow: 'hidden',
  },
  sample: { marginBottom: 12 },
  code: { padding: 12 },
  actions: {
    flexDirection: 'row',
    paddingLeft: 8,
    borderTopWidth: metrics.hairline,
    borderColor: colors.dividerColor,
  },
  copy: { marginLeft: 'auto' },
}));
