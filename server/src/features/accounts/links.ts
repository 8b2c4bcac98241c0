import type { FastifyRequest } from 'fastify';
import type { Services } from '#server/platform/services';

export interface LinkContext {
  services: Services;
  request?: FastifyRequest;
}

/**
 * A link to a screen of the browser app. Mail needs PUBLIC_URL, so the request's own host
 * only ever ends up in a link that is handed back to its sender.
 */
export function linkTo({ services: { config }, request }: LinkContext, screen: string, token: string): string {
  const origin =
    config.PUBLIC_URL ?? (request ? `${request.protocol}://${request.host}` : `http://localhost:${config.PORT}`);
  return `${origin}/app/${screen}?token=${token}`;
}
