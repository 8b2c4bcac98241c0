import { array, object } from 'yup';
import { HQ, LEADS, MANAGERS } from '../accounts/roles';
import { endpoint, type Listing } from '../core/endpoint';
import { actionStamp, calendarDate, editStamp, listOf, pageQuery, recordId, shortText } from '../core/fields';
import { LIMITS } from '../core/limits';
import { countFields } from './counts';
import type { HourAverage } from './peaks';
import type { BranchTraffic, FeedKey, FeedResult, TrafficCount } from './records';

export interface DayTraffic {
  hours: (number | null)[];
  /** Each hour's average over the 28 days up to this one. */
  averages: (number | null)[];
  peaks: HourAverage[];
}

const typedCount = countFields.visitors
  .notRequired()
  .transform((value: unknown, typed: unknown) => (typed === '' ? null : value));

/** What was typed into a day's boxes, `h0` to `h23`. An emptied box clears its hour. */
export const dayFormSchema = object({
  hours: object(Object.fromEntries(Array.from({ length: 24 }, (_, hour) => [`h${hour}`, typedCount]))),
});

export const feedKeySchema = object({ name: shortText().required('Name the key after the counter that will use it') });

export const trafficApi = {
  list: endpoint<Listing<TrafficCount>>()({
    method: 'GET',
    path: '/traffic',
    summary: 'List hourly counts',
    allow: LEADS,
    topics: ['traffic'],
    query: object({
      ...pageQuery,
      branchId: recordId(),
      date: calendarDate(),
      from: calendarDate(),
      to: calendarDate(),
    }),
  }),
  enter: endpoint<TrafficCount>()({
    method: 'POST',
    path: '/traffic',
    summary: "Enter an hour's count",
    allow: MANAGERS,
    topics: ['traffic'],
    body: object({ ...actionStamp, ...countFields, branchId: recordId().required('Choose a branch') }),
  }),
  day: endpoint<DayTraffic>()({
    method: 'GET',
    path: '/branches/:id/traffic/days/:date',
    summary: "A day's counts, with the averages and peak hours up to it",
    allow: LEADS,
    topics: ['traffic'],
  }),
  editDay: endpoint<void>()({
    method: 'PATCH',
    path: '/branches/:id/traffic/days/:date',
    summary: "Enter several of a day's counts. Null clears an hour",
    allow: MANAGERS,
    topics: ['traffic'],
    body: object({
      ...editStamp,
      counts: listOf(
        object({ hour: countFields.hour, visitors: countFields.visitors.nullable() }),
        24,
        'counts',
      ).required('Send a list of counts'),
    }),
  }),
  peaks: endpoint<{ items: HourAverage[] }>()({
    method: 'GET',
    path: '/branches/:id/traffic/peaks',
    summary: 'The three busiest hours of 28 days',
    allow: LEADS,
    topics: ['traffic'],
    query: object({ to: calendarDate() }),
  }),
  comparison: endpoint<{ items: BranchTraffic[] }>()({
    method: 'GET',
    path: '/traffic/comparison/:date',
    summary: 'Visitors a day at each branch with counts in the seven days up to a date, busiest first',
    allow: HQ,
    topics: ['traffic'],
  }),
  feed: endpoint<FeedResult>()({
    method: 'POST',
    path: '/traffic/feed',
    summary: 'Send counts {branchId or branchCode, date, hour, visitors}, with a feed key as the bearer token',
    allow: 'anyone',
    topics: ['traffic'],
    // Rows are checked one by one afterwards, so that a bad row costs only itself.
    body: object({
      counts: array()
        .typeError('Send a list of counts')
        .required('Send a list of counts')
        .max(LIMITS.feedCounts, `Send at most ${LIMITS.feedCounts.toLocaleString('en')} counts a call`),
    }),
  }),
};

export const feedKeyApi = {
  list: endpoint<Listing<FeedKey>>()({
    method: 'GET',
    path: '/traffic/feed-keys',
    summary: 'List the feed keys in use',
    allow: HQ,
    topics: ['settings'],
    query: object(pageQuery),
  }),
  create: endpoint<FeedKey & { key?: string }>()({
    method: 'POST',
    path: '/traffic/feed-keys',
    summary: 'Create a feed key. Only this answer shows it',
    allow: HQ,
    topics: ['settings'],
    body: feedKeySchema.shape({ id: recordId() }),
  }),
  revoke: endpoint<void>()({
    method: 'DELETE',
    path: '/traffic/feed-keys/:id',
    summary: 'Revoke a feed key',
    allow: HQ,
    topics: ['settings'],
  }),
};
