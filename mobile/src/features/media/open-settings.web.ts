import { flashMessage } from '@/src/lib/feedback';

/** A page cannot open the browser's settings, so it says where they are. */
export async function openSettings(): Promise<void> {
  flashMessage("Allow it in this site's settings, beside the address bar.", 'neutral');
}
