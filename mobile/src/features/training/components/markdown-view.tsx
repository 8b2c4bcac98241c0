import { lazy, Suspense, type ReactElement } from 'react';
import { Waiting } from '@/components/ui/read-states';

// markdown-it is large, and few visits need it.
const Rendered = lazy(async () => ({ default: (await import('./rendered-markdown')).RenderedMarkdown }));

export function MarkdownView({ source }: { source: string }): ReactElement {
  return (
    <Suspense fallback={<Waiting />}>
      <Rendered source={source} />
    </Suspense>
  );
}
