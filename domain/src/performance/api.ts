import { object } from 'yup';
import { HQ, LEADS, MANAGERS, ROLES } from '../accounts/roles';
import { endpoint, type Listing } from '../core/endpoint';
import {
  calendarDate,
  editStamp,
  flag,
  listOf,
  oneOf,
  pageQuery,
  recordId,
  shortText,
  wholeNumber,
} from '../core/fields';
import { LIMITS } from '../core/limits';
import { METRICS, PARTS, SUBJECT_KINDS, subjectFields } from './measure';
import type { BranchFigures, BranchScore, Effect, Findings, Lapses, Peers, Periods } from './records';
import type { PersonFigures, Ranking, Scorecard, Staffing } from './records';
import { settingsShape, type ScoreSettings } from './settings';

export const MOST_COMPARED = 4;

const periodQuery = object({ from: calendarDate(), to: calendarDate(), days: wholeNumber(1, LIMITS.reportDays) });

const rankingQuery = periodQuery.shape({
  by: oneOf(METRICS),
  lowestFirst: flag(),
  regions: listOf(shortText().required(), 100, 'regions'),
  tags: listOf(shortText().required(), 100, 'tags'),
  q: shortText(),
});

const lapseQuery = periodQuery.shape({
  ...subjectFields,
  kind: oneOf([...PARTS, ...SUBJECT_KINDS]).required('Choose which records to list'),
});

const branchTopics = ['tasks', 'audits', 'issues', 'shifts', 'clock', 'traffic', 'settings', 'branches'] as const;
const peopleTopics = ['tasks', 'audits', 'shifts', 'clock', 'training', 'people'] as const;
// Every tick anywhere changes the network's figures, so screens renew them by the clock instead.
const networkTopics = ['settings', 'branches'] as const;

const ofNetwork = { method: 'GET', allow: LEADS, topics: networkTopics, query: periodQuery } as const;
const ofBranch = { method: 'GET', allow: LEADS, topics: branchTopics, query: periodQuery } as const;

export const performanceApi = {
  scores: endpoint<Periods & Listing<BranchScore>>()({
    ...ofNetwork,
    path: '/performance',
    summary: 'The score, parts and rank of each of your branches, with the previous period',
  }),
  scoresCsv: endpoint<string>()({
    ...ofNetwork,
    path: '/performance.csv',
    summary: 'The scores as a spreadsheet',
    query: rankingQuery,
  }),
  ranking: endpoint<Ranking>()({
    ...ofNetwork,
    path: '/performance/ranking',
    summary: 'A page of the ranking by score or part, with region totals, risers and fallers',
    query: rankingQuery.shape(pageQuery),
  }),
  belowTarget: endpoint<{ branchIds: string[] }>()({
    ...ofNetwork,
    path: '/performance/below-target',
    summary: 'The ranked branches that miss the target of the score or a part',
    query: rankingQuery,
  }),
  compare: endpoint<Periods & { items: BranchFigures[] }>()({
    ...ofNetwork,
    path: '/performance/comparison',
    summary: 'Up to four branches side by side',
    query: periodQuery.shape({
      branchIds: listOf(recordId().required(), MOST_COMPARED, 'branches').required('Choose branches to compare'),
    }),
  }),
  scorecard: endpoint<Scorecard>()({
    ...ofBranch,
    path: '/branches/:id/performance',
    summary: 'A branch’s scorecard',
    topics: [...branchTopics, 'training'],
  }),
  findings: endpoint<Findings>()({
    ...ofBranch,
    path: '/branches/:id/performance/findings',
    summary: 'What a branch should do next',
  }),
  lapses: endpoint<Lapses>()({
    ...ofBranch,
    path: '/branches/:id/performance/records',
    summary: 'The records behind a part or a finding',
    query: lapseQuery.shape(pageQuery),
  }),
  lapsesCsv: endpoint<string>()({
    ...ofBranch,
    path: '/branches/:id/performance/records.csv',
    summary: 'Those records as a spreadsheet',
    query: lapseQuery,
  }),
  staffing: endpoint<Staffing>()({
    ...ofBranch,
    path: '/branches/:id/performance/staffing',
    summary: 'Visitors and people rostered, by weekday and hour',
    topics: ['traffic', 'shifts'],
  }),
  peers: endpoint<Peers>()({
    ...ofNetwork,
    path: '/branches/:id/performance/peers',
    summary: 'A branch beside those of similar traffic',
  }),
  team: endpoint<{ items: PersonFigures[] }>()({
    method: 'GET',
    path: '/branches/:id/performance/team',
    summary: 'The cards of a branch’s people',
    allow: MANAGERS,
    topics: peopleTopics,
  }),
  person: endpoint<PersonFigures>()({
    method: 'GET',
    path: '/users/:id/performance',
    summary: 'Your own card, or that of someone at a branch you manage',
    allow: ROLES,
    topics: peopleTopics,
  }),
  effect: endpoint<Effect>()({
    method: 'GET',
    path: '/assignments/:id/effect',
    summary: 'An assignment’s measure before and after, beside similar branches',
    allow: LEADS,
    topics: ['settings'],
  }),
  settings: endpoint<ScoreSettings>()({
    method: 'GET',
    path: '/performance/settings',
    summary: 'The score’s weights and targets',
    allow: LEADS,
    topics: ['settings'],
  }),
  editSettings: endpoint<ScoreSettings>()({
    method: 'PATCH',
    path: '/performance/settings',
    summary: 'Change the weights, the targets or the time allowed for issues',
    allow: HQ,
    topics: ['settings'],
    body: object({
      ...editStamp,
      weights: settingsShape.weights.optional().default(undefined),
      targets: settingsShape.targets.optional().default(undefined),
      fixHours: settingsShape.fixHours.optional().default(undefined),
    }),
  }),
};
