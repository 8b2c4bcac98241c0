import { photoChecker } from '#server/features/audits/photo-checker';
import type { RunningServer } from '#server/server';

/**
 * Replaces a server's model with a script that gives each description its probability; any that it does
 * not name get none. Returns the function that undoes it.
 * @example scriptPhotoCheck(server, async () => ({ 'Floor is clean': 0.4, 'a pet': 0.6 }))
 */
export function scriptPhotoCheck(server: RunningServer, script: () => Promise<Record<string, number>>): () => void {
  const checker = photoChecker(server.services);
  const real = checker.score;
  checker.score = async (_photo, descriptions) => {
    const probabilities = await script();
    return descriptions.map((text) => Math.log(probabilities[text] ?? 1e-12));
  };
  return () => void (checker.score = real);
}
