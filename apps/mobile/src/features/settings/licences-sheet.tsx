import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Separator } from '@/components/group';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { metrics } from '@/theme';

import licences from './generated/licences.json';

type Component = (typeof licences.components)[number];

function RowSeparator() {
  return <Separator inset={14} />;
}

export function LicencesSheet({ onClose }: { onClose: () => void }) {
  const [selected, setSelected] = useState<Component | null>(null);
  return (
    <Sheet
      title={selected?.name ?? 'Licences'}
      testID="licences-sheet"
      isFullHeight
      isScrollable={false}
      onClose={onClose}
      onBack={selected ? () => setSelected(null) : undefined}
    >
      {selected && (
        <FlatList
          data={(licences.texts[selected.textIndex] ?? '').split(/\n\s*\n/)}
          renderItem={({ item }) => (
            <Text variant="label" color="secondaryForeground" selectable>
              {item}
            </Text>
          )}
          contentContainerStyle={styles.text}
        />
      )}
      <FlatList
        data={licences.components}
        keyExtractor={({ name, version }) => `${name} ${version}`}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            subtitle={`${item.version} · ${item.licence}`}
            hasChevron
            onPress={() => setSelected(item)}
          />
        )}
        ItemSeparatorComponent={RowSeparator}
        initialNumToRender={16}
        style={selected && styles.hidden}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { gap: 12, padding: metrics.pageMargin },
  hidden: { display: 'none' },
});
