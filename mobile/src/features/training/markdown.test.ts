import { expect, test } from 'vitest';
import { parseMarkdown, type MarkdownNode } from './markdown';

const flatten = (nodes: MarkdownNode[]): MarkdownNode[] => nodes.flatMap((node) => [node, ...flatten(node.children)]);

test('lists and emphasis nest', () => {
  expect(parseMarkdown('3. Wash **hands**')).toMatchObject([
    {
      type: 'ordered_list',
      start: 3,
      children: [{ children: [{ children: [{ children: [{ text: 'Wash ' }, { type: 'strong' }, {}] }] }] }],
    },
  ]);
});

test('raw HTML stays text', () => {
  const nodes = flatten(parseMarkdown('<script>alert(1)</script>'));
  expect(nodes.map((node) => node.type)).toEqual(['paragraph', 'inline', 'text']);
  expect(nodes.at(-1)?.text).toBe('<script>alert(1)</script>');
});

test('only web, mail and phone links are links', () => {
  const targets = [
    'https://example.com/a',
    'mailto:hq@example.com',
    'javascript:alert(1)',
    'file:///x',
    '/app',
    'app://x',
  ];
  const nodes = flatten(parseMarkdown(targets.map((target) => `[text](${target})`).join('\n')));
  expect(nodes.flatMap((node) => node.href ?? [])).toEqual(targets.slice(0, 2));
});
