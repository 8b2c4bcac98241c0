import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Linking, Platform, StyleSheet, Text, View } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { Words } from '@/components/ui/words';
import { flashError } from '@/src/lib/feedback';
import { color, corner, font, space } from '@/src/lib/theme';
import { parseMarkdown, type MarkdownNode } from '../markdown';

function inline(node: MarkdownNode, key: number): ReactNode {
  const { type, text, href, children } = node;
  if (type === 'softbreak') return ' ';
  if (type === 'hardbreak') return '\n';
  const content = children.length > 0 ? children.map(inline) : text;
  // A picture becomes a link to itself, so that opening a module contacts no other server.
  if (href) {
    return (
      <Text key={key} role="link" style={styles.link} onPress={() => void Linking.openURL(href).catch(flashError)}>
        {content || href}
      </Text>
    );
  }
  return (
    <Text key={key} style={spans[type as keyof typeof spans]}>
      {content}
    </Text>
  );
}

function Block({ node }: { node: MarkdownNode }): ReactElement {
  const { type, tag, children } = node;
  switch (type) {
    case 'heading':
      return (
        <Words variant={tag === 'h1' ? 'title' : 'heading'} role="heading" aria-level={2}>
          {children.map(inline)}
        </Words>
      );
    case 'bullet_list':
    case 'ordered_list':
      return (
        <Column gap="xs">
          {children.map((item, at) => (
            <Row key={at} top>
              <Words style={[styles.prose, styles.marker]}>
                {type === 'bullet_list' ? '•' : `${node.start + at}.`}
              </Words>
              <Column gap="xs" grow>
                {blocks(item.children)}
              </Column>
            </Row>
          ))}
        </Column>
      );
    case 'blockquote':
      return <Column style={styles.quote}>{blocks(children)}</Column>;
    case 'fence':
    case 'code_block':
      return <Words style={[spans.code_inline, styles.code]}>{node.text.trimEnd()}</Words>;
    case 'hr':
      return <View style={styles.ruled} />;
    case 'table':
    case 'thead':
    case 'tbody':
      return <Column gap="none">{blocks(children)}</Column>;
    case 'tr':
      return (
        <Row top style={styles.ruled}>
          {children.map((cell, at) => (
            <Words key={at} variant={cell.type === 'th' ? 'strong' : 'body'} style={styles.cell}>
              {cell.children.map(inline)}
            </Words>
          ))}
        </Row>
      );
    default:
      return <Words style={styles.prose}>{children.map(inline)}</Words>;
  }
}

const blocks = (nodes: MarkdownNode[]): ReactElement[] => nodes.map((node, at) => <Block key={at} node={node} />);

/** Markdown drawn with native views; no HTML is ever produced. */
export function RenderedMarkdown({ source }: { source: string }): ReactElement {
  return <Column gap="md">{useMemo(() => blocks(parseMarkdown(source)), [source])}</Column>;
}

const spans = StyleSheet.create({
  strong: { fontFamily: font.bold },
  em: { fontStyle: 'italic' },
  s: { textDecorationLine: 'line-through' },
  code_inline: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), backgroundColor: color.sunken },
});

const styles = StyleSheet.create({
  prose: { fontSize: 15, lineHeight: 23 },
  link: { color: color.accent, textDecorationLine: 'underline' },
  marker: { minWidth: space.lg, flexShrink: 0 },
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: color.lineStrong },
  code: { padding: space.md, borderRadius: corner.small },
  ruled: { borderBottomWidth: 1, borderColor: color.line },
  cell: { flex: 1, paddingVertical: space.sm },
});
