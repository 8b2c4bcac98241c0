import { urlOf } from '@branchline/domain/core/endpoint';
import { LIMITS } from '@branchline/domain/core/limits';
import type { CalendarDate } from '@branchline/domain/core/time';
import { remedyFor } from '@branchline/domain/performance/findings';
import type { Measure } from '@branchline/domain/performance/measure';
import type { Period } from '@branchline/domain/performance/period';
import type { LapseKind } from '@branchline/domain/performance/wording';
import { router } from 'expo-router';
import { composeAssignment } from '@/src/features/assignments/compose';
import { remember } from '@/src/lib/storage/remembered';

export type RecordsParams = {
  branchId: string;
  kind: LapseKind;
  from?: string;
  to?: string;
  subject?: string;
  weekday?: string;
};

export const COMPARED_KEY = 'performance.compared';

export const openScorecard = (branchId: string): void => router.push(`/performance/${branchId}`);

/** The dates are passed on, so that the list covers exactly the days of the figure that was tapped. */
export const openRecords = (branchId: string, measure: Measure, period: Period): void =>
  router.push(urlOf(`/performance/${branchId}/records`, { query: { ...measure, ...period } }));

export function openComparison(branchIds: string[]): void {
  remember(COMPARED_KEY, branchIds);
  router.push('/performance/compare');
}

/** Opens a filled-in assignment that remembers what it is meant to move. */
export function assignToImprove(branchIds: string[], measure: Measure, description?: string): void {
  const { title, steps } = remedyFor(measure);
  composeAssignment({ branchIds, measure, steps, description, title: title.slice(0, LIMITS.titleLength) });
}

export const openShifts = (branchId: string, date: CalendarDate): void =>
  router.push(`/shifts?branchId=${branchId}&date=${date}`);
