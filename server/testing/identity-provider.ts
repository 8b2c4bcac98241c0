import { once } from 'node:events';
import { createRequire } from 'node:module';
import type { Server } from 'node:http';
import { pathToFileURL } from 'node:url';
import { freePort } from './programs';

// oidc-provider ships no types; this is the part of it that is used here.
interface Provider {
  use: (middleware: (context: { body: unknown }, next: () => Promise<void>) => Promise<void>) => void;
  listen: (port: number, host: string) => Server;
}
type Library = { default: new (issuer: string, configuration: object) => Provider };

/**
 * A real OpenID provider on loopback, and the settings of a server that trusts it. Its login form takes
 * any email address and password, and it calls the address verified unless it starts with "unverified".
 */
export async function startIdentityProvider(): Promise<{ settings: Record<string, string>; stop: () => void }> {
  const [port, appPort] = await Promise.all([freePort(), freePort()]);
  const settings = {
    PORT: String(appPort),
    PUBLIC_URL: `http://127.0.0.1:${appPort}`,
    OIDC_ISSUER: `http://127.0.0.1:${port}`,
    OIDC_CLIENT_ID: 'branchline',
    OIDC_CLIENT_SECRET: 'a-test-secret',
    OIDC_NAME: 'Acme ID',
  };
  const library = (await import(
    pathToFileURL(createRequire(import.meta.url).resolve('oidc-provider')).href
  )) as Library;
  const provider = new library.default(settings.OIDC_ISSUER, {
    clients: [
      {
        client_id: settings.OIDC_CLIENT_ID,
        client_secret: settings.OIDC_CLIENT_SECRET,
        redirect_uris: [`${settings.PUBLIC_URL}/auth/sign-on/callback`],
      },
    ],
    pkce: { required: () => true },
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    findAccount: (_context: unknown, email: string) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: !email.startsWith('unverified'), name: 'Sam Signon' }),
    }),
  });
  // Its pages ask for a font from the internet.
  provider.use(async (context, next) => {
    await next();
    if (typeof context.body === 'string') context.body = context.body.replace(/@import url\(.*?\);/g, '');
  });
  const server = provider.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { settings, stop: () => void server.close().closeAllConnections() };
}
