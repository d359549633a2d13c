import type { DocumentationLink } from '@twosharp/protocol';
import { StyleSheet } from 'react-native';

import { Group } from '@/components/group';
import { HighlightedCode } from '@/components/highlighted-code';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

import { useDocsStore } from './docs-store';

interface SymbolListProps {
  heading?: string;
  links: DocumentationLink[];
  /** The field that tells the rows apart. */
  titleField: 'name' | 'signature';
}

export function SymbolList({ heading, links, titleField }: SymbolListProps) {
  const pushPage = useDocsStore((state) => state.pushPage);
  return (
    <Group heading={heading} separatorInset={14}>
      {links.map((link) => (
        <Touchable
          key={link.documentationId}
          feedback="fill"
          style={styles.row}
          onPress={() => pushPage({ kind: 'symbol', symbol: link })}
        >
          <HighlightedCode code={link[titleField]} numberOfLines={3} />
          <Text variant="label" color="tertiaryForeground" numberOfLines={2}>
            {link.summary || link.namespace}
          </Text>
        </Touchable>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, justifyContent: 'center', paddingHorizontal: 14, paddingVertical: 8 },
});
