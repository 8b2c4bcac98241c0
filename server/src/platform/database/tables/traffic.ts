import type { Instant } from '@branchline/domain/core/time';
import type { FeedKey, TrafficCount, TrafficDay } from '@branchline/domain/traffic/records';
import type { TableOf } from '../table';

declare module '../table' {
  interface Tables {
    trafficCounts: TableOf<TrafficCount> & { recordedAt: Instant };
    /** Kept by a trigger on `trafficCounts`. */
    trafficDays: TableOf<TrafficDay>;
    feedKeys: TableOf<FeedKey & { keyHash: string; revoked: boolean }, 'revoked'>;
  }
}
