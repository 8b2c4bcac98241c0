import { PHONE_SIGN_ON_URL, type SignOnDevice } from '@branchline/domain/accounts/api';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';

export const SIGN_ON_DEVICE: SignOnDevice = 'phone';

/** Shows the provider's page in the system's browser. Its answer arrives at the sign-on screen. */
export async function visitProvider(url: string): Promise<void> {
  const result = await openAuthSessionAsync(url, PHONE_SIGN_ON_URL);
  // Android also hands the address to the router; `navigate` does not open the screen a second time.
  if (result.type === 'success') router.navigate(result.url.replace(PHONE_SIGN_ON_URL, '/sign-on'));
}
