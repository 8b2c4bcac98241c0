import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Words } from '@/components/ui/words';
import { space } from '@/src/lib/theme';
import { PageFrame, useGutter, type PageFrameProps } from './page-frame';

interface PageProps extends PageFrameProps {
  /** One quiet line that opens the content. */
  intro?: string;
  children: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/**
 * A scrolling screen of cards or form fields.
 * @example <Page title="New branch" footer={<FormFooter … />}>…</Page>
 */
export function Page({ intro, children, scrollRef, ...frame }: PageProps): ReactElement {
  const paddingHorizontal = useGutter(frame.wide);
  return (
    <PageFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal }]}
      >
        {intro ? (
          <Words tone="soft" style={styles.intro}>
            {intro}
          </Words>
        ) : null}
        {children}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: space.sm, paddingBottom: space.lg },
  intro: { paddingHorizontal: space.xs },
});
