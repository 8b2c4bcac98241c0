import MarkdownIt from 'markdown-it';

/** A markdown-it token with what lies between it and its closing token. */
export interface MarkdownNode {
  /** The token's type without `_open`, such as `paragraph` or `strong`. */
  type: string;
  tag: string;
  text: string;
  href: string | null;
  /** The number that an ordered list starts at. */
  start: number;
  children: MarkdownNode[];
}

const parser = new MarkdownIt({ html: false, linkify: true });
// Any other link stays plain text: a module must not run script or open another app.
parser.validateLink = (url) => /^(https?:\/\/|mailto:|tel:)/i.test(url);

function nest(tokens: ReturnType<typeof parser.parse>): MarkdownNode[] {
  const roots: MarkdownNode[] = [];
  const open: MarkdownNode[] = [];
  for (const token of tokens) {
    if (token.nesting < 0) {
      open.pop();
      continue;
    }
    const node: MarkdownNode = {
      type: token.type.replace(/_open$/, ''),
      tag: token.tag,
      text: token.content,
      href: token.attrGet('href') ?? token.attrGet('src'),
      start: Number(token.attrGet('start') ?? 1),
      children: nest(token.children ?? []),
    };
    (open.at(-1)?.children ?? roots).push(node);
    if (token.nesting > 0) open.push(node);
  }
  return roots;
}

export const parseMarkdown = (source: string): MarkdownNode[] => nest(parser.parse(source, {}));
