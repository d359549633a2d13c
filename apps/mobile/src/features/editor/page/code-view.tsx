import { EDITOR_PAGE_HTML } from '@twosharp/editor-page';
import { useEffect, useState } from 'react';

import { useSettingsStore } from '@/features/settings/settings-store';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme';

import type { EditorController } from '../editor-controller';

/** The editor page. When its process dies it is mounted again, and reloads the text and cursor from the workspace. */
export function CodeView({ editor }: { editor: EditorController }) {
  const { PageView } = useServices();
  const { colors, scheme } = useTheme();
  const fontSize = useSettingsStore((state) => state.fontSize);
  const isWrapping = useSettingsStore((state) => state.wrapLines);
  const [mountCount, setMountCount] = useState(0);

  useEffect(
    () => editor.setAppearance({ colors, colorScheme: scheme, fontSize, isWrapping }),
    [editor, colors, scheme, fontSize, isWrapping],
  );

  return (
    <PageView
      key={mountCount}
      ref={(page) => editor.attachPage(page)}
      html={EDITOR_PAGE_HTML}
      label="Code editor"
      testID="code-view"
      onMessage={(text) => editor.receiveMessage(text)}
      onTerminated={() => {
        editor.store.setState({ isPageReady: false, hasFocus: false });
        setMountCount((count) => count + 1);
      }}
    />
  );
}
