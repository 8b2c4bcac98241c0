// The OpenID Connect exchange. It keeps no state: all it needs is in the sealed handle that the device holds.
import { createHash } from 'node:crypto';
import { signOnApi, type SignOnDevice } from '@branchline/domain/accounts/api';
import type { SignOnAttempt } from '@branchline/domain/accounts/records';
import { emailAddress } from '@branchline/domain/core/fields';
import { LIMITS } from '@branchline/domain/core/limits';
import { againstRule, notFound, Refusal } from '@branchline/domain/core/refusal';
import { MINUTE } from '@branchline/domain/core/time';
import * as oidc from 'openid-client';
import { oncePerServer, type Services } from '#server/platform/services';

const ATTEMPT_LIFE = 15 * MINUTE;

export interface Identity {
  issuer: string;
  subject: string;
  name: string;
  /** Set only when the provider has verified it. */
  provenEmail?: string;
}

const discovered = oncePerServer((): { provider?: oidc.Configuration } => ({}));

async function providerOf(services: Services): Promise<oidc.Configuration> {
  const { OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET } = services.config;
  if (!OIDC_ISSUER || !OIDC_CLIENT_ID) throw notFound('Single sign-on');
  const issuer = new URL(OIDC_ISSUER);
  const authentication = OIDC_CLIENT_SECRET ? oidc.ClientSecretBasic(OIDC_CLIENT_SECRET) : oidc.None();
  const options = { timeout: 10, execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [] };
  return (discovered(services).provider ??= await oidc
    .discovery(issuer, OIDC_CLIENT_ID, undefined, authentication, options)
    .catch((err: unknown) => {
      services.log.warn({ err }, 'The sign-on provider could not be reached');
      throw new Refusal(503, 'unavailable', 'The sign-on provider cannot be reached. Try again shortly.');
    }));
}

const callbackUrl = ({ config }: Services): string => `${config.PUBLIC_URL}${signOnApi.callback.path}`;

/** The PKCE verifier and the nonce of an attempt, which only this installation can work out from its state. */
function secretsOf({ tokens }: Services, state: string): { verifier: string; nonce: string } {
  const derive = (purpose: string): string =>
    createHash('sha256').update(tokens.seal(purpose, state)).digest('base64url');
  return { verifier: derive('sign-on-verifier'), nonce: derive('sign-on-nonce') };
}

export async function beginSignOn(services: Services, device: SignOnDevice): Promise<SignOnAttempt> {
  const state = `${device}-${oidc.randomState()}`;
  const { verifier, nonce } = secretsOf(services, state);
  const url = oidc.buildAuthorizationUrl(await providerOf(services), {
    redirect_uri: callbackUrl(services),
    scope: 'openid email profile',
    code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256',
    state,
    nonce,
  });
  const expires = Date.parse(services.now()) + ATTEMPT_LIFE;
  return { url: url.href, handle: services.tokens.seal('sign-on', `${state}.${expires}`) };
}

async function exchangeCode(
  services: Services,
  provider: oidc.Configuration,
  state: string,
  answer: string,
): Promise<Identity> {
  const { verifier, nonce } = secretsOf(services, state);
  const returnedTo = new URL(`${callbackUrl(services)}?${Buffer.from(answer, 'base64url').toString()}`);
  const tokens = await oidc.authorizationCodeGrant(provider, returnedTo, {
    pkceCodeVerifier: verifier,
    expectedState: state,
    expectedNonce: nonce,
  });
  const claims = tokens.claims() as oidc.IDToken;
  const profile = claims.email ? claims : await oidc.fetchUserInfo(provider, tokens.access_token, claims.sub);
  const email = emailAddress().required().validateSync(profile.email);
  return {
    issuer: claims.iss,
    subject: claims.sub,
    name: (String(profile.name ?? '').trim() || email).slice(0, LIMITS.titleLength),
    provenEmail: profile.email_verified === true ? email : undefined,
  };
}

/** Who the provider says this is. The answer is worth nothing without the handle of the device that began. */
export async function identify(
  services: Services,
  { handle, answer }: { handle: string; answer: string },
): Promise<Identity> {
  const provider = await providerOf(services);
  const failed = againstRule('sign_on_failed', 'Single sign-on did not finish. Please try again.');
  const [state, expires] = services.tokens.unseal('sign-on', handle)?.split('.') ?? [];
  if (!state || Number(expires) < Date.parse(services.now())) throw failed;
  return exchangeCode(services, provider, state, answer).catch((err: unknown) => {
    services.log.warn({ err }, 'Single sign-on failed');
    throw failed;
  });
}
