import { DOCUMENTATION_LINK_PREFIX } from '@twosharp/protocol';
import type { ReactNode } from 'react';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import { createStyles, typography } from '@/theme';

import { SampleBox } from './code-box';
import { useDocsStore } from './docs-store';

// The default parser would turn straight quotes into curly ones.
const parser = MarkdownIt({ typographer: false }).disable('image');

interface DocsMarkdownProps {
  markdown: string;
  renderSampleAction?: (code: string) => ReactNode;
}

export function DocsMarkdown({ markdown, renderSampleAction }: DocsMarkdownProps) {
  const pushPage = useDocsStore((state) => state.pushPage);

  function openLink(url: string): boolean {
    if (url.startsWith(DOCUMENTATION_LINK_PREFIX)) {
      const documentationId = decodeURIComponent(url.slice(DOCUMENTATION_LINK_PREFIX.length));
      pushPage({ kind: 'symbol', symbol: { documentationId, name: '', signature: '', summary: '' } });
    }
    // True would open the URL in the browser.
    return false;
  }

  return (
    <Markdown
      markdownit={parser}
      style={useStyles()}
      onLinkPress={openLink}
      rules={{
        softbreak: () => ' ',
        fence: ({ key, content }) => (
          <SampleBox key={key} code={content.trimEnd()}>
            {renderSampleAction?.(content)}
          </SampleBox>
        ),
      }}
    >
      {markdown}
    </Markdown>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: { ...typography.body, color: colors.defaultForeground },
  paragraph: { marginTop: 0, marginBottom: 12 },
  heading3: { ...typography.labelStrong, color: colors.tertiaryForeground, marginTop: 4, marginBottom: 6 },
  bullet_list: { marginBottom: 8 },
  list_item: { marginBottom: 4 },
  bullet_list_icon: { marginLeft: 2, marginRight: 8, color: colors.tertiaryForeground },
  link: { color: colors.linkForeground, textDecorationLine: 'underline' },
  code_inline: {
    ...typography.code,
    fontSize: 14,
    lineHeight: 22,
    padding: 0,
    borderWidth: 0,
    color: colors.syntaxParameter,
    backgroundColor: 'transparent',
  },
}));
