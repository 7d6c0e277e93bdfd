import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { SPACE } from '../../design/layout';
import { AppText } from '../ui/AppText';

/** Without images nothing is fetched, and without the typographer no punctuation is altered. */
const parser = MarkdownIt({ typographer: false }).disable(['image', 'table']);

const TEXT_RULES: RenderRules = {
  heading1: (node, children) => (
    <AppText key={node.key} role="heading" variant="sheetTitle" style={styles.heading}>
      {children}
    </AppText>
  ),
  heading2: (node, children) => (
    <AppText key={node.key} role="heading" variant="heading" style={styles.subheading}>
      {children}
    </AppText>
  ),
  paragraph: (node, children) => (
    <AppText key={node.key} color="supporting">
      {children}
    </AppText>
  ),
  strong: (node, children) => (
    <AppText key={node.key} variant="rowTitle">
      {children}
    </AppText>
  ),
  textgroup: (_node, children) => children,
  text: (node) => node.content,
  hardbreak: () => '\n',
};

interface MarkdownBlockProps {
  markdown: string;
  onLinkPress(): void;
}

/** Renders one block of a digest. A link never leaves the app. */
export function MarkdownBlock({ markdown, onLinkPress }: MarkdownBlockProps): ReactElement {
  const rules: RenderRules = {
    ...TEXT_RULES,
    link: (node, children) => (
      <AppText key={node.key} role="link" onPress={onLinkPress} style={styles.link}>
        {children}
      </AppText>
    ),
  };
  return (
    <Markdown markdownit={parser} rules={rules}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.lg },
  subheading: { marginTop: SPACE.sm },
  link: { textDecorationLine: 'underline' },
});
