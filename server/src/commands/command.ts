import type { Config } from '../platform/config';

export interface Command {
  /** The arguments, as shown by --help. */
  usage: string;
  summary: string;
  /** Throws a StartupError for a problem that the operator can fix. */
  run: (config: Config, args: string[]) => Promise<void>;
}
