import { WEEKDAY_NAMES } from '@branchline/domain/core/format';
import { countOf } from '@branchline/domain/core/text';
import type { ScheduleTemplate } from '@branchline/domain/plans/records';
import { targetOf } from '@branchline/domain/plans/rules';

export const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, index) => ({ value: index + 1, label: name.slice(0, 3) }));

export function describeDays(weekdays: readonly number[]): string {
  const days = WEEKDAY_OPTIONS.filter(({ value }) => weekdays.includes(value));
  return days.length === WEEKDAY_OPTIONS.length ? 'Every day' : days.map(({ label }) => label).join(', ');
}

export function describeReach(template: ScheduleTemplate, nameOf: (branchId: string) => string): string {
  const { all, regions = [], tags = [], branchIds = [], excludeBranchIds = [] } = targetOf(template);
  const picked = branchIds.length > 2 ? [countOf(branchIds.length, 'branch', 'branches')] : branchIds.map(nameOf);
  const named =
    all && regions.length + tags.length === 0 ? 'All branches' : [...regions, ...tags, ...picked].join(', ');
  return excludeBranchIds.length > 0 ? `${named}, except ${excludeBranchIds.length}` : named;
}
