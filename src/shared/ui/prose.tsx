import type { ReactNode } from 'react';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { Column, Row } from './layout';
import { Heading, Text } from './text';
import { SPACE } from './theme';

const RENDER_RULES: RenderRules = {
  body: (node, children) => (
    <Column key={node.key} gap="xs">
      {children}
    </Column>
  ),
  heading2: (node, children) => (
    <Heading key={node.key} style={node.index > 0 && { marginTop: SPACE.lg }}>
      {children}
    </Heading>
  ),
  paragraph: (node, children) => (
    <Text key={node.key} color="textMuted">
      {children}
    </Text>
  ),
  bullet_list: (node, children) => (
    <Column key={node.key} role="list">
      {children}
    </Column>
  ),
  list_item: (node, children) => (
    <Row key={node.key} role="listitem" align="top">
      <Text aria-hidden variant="hint" color="accent" style={{ flexShrink: 0 }}>
        •
      </Text>
      <Text variant="hint">{children}</Text>
    </Row>
  ),
  textgroup: (_node, children) => children,
  text: (node) => node.content,
};

/** Renders bundled Markdown: second-level headings, paragraphs and flat lists. Never pass user input. */
export function Prose({ markdown }: { markdown: string }): ReactNode {
  return <Markdown rules={RENDER_RULES}>{markdown}</Markdown>;
}
