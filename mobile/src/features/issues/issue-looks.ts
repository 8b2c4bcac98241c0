import type { IssueState } from '@branchline/domain/issues/records';
import type { Tint } from '@/src/lib/theme';

export const SEVERITY_OPTIONS = [
  { value: 1, label: '1 · Minor', tone: 'neutral' },
  { value: 2, label: '2 · Serious', tone: 'caution' },
  { value: 3, label: '3 · Critical', tone: 'bad' },
] as const;

export function severityBadge(severity: number): { label: string; tone: Tint } {
  const { label, tone } = SEVERITY_OPTIONS.find(({ value }) => value === severity) ?? SEVERITY_OPTIONS[0];
  return { label, tone };
}

export const ISSUE_BADGES: Record<IssueState, { label: string; tone: Tint }> = {
  open: { label: 'Open', tone: 'caution' },
  in_progress: { label: 'In progress', tone: 'accent' },
  resolved: { label: 'Resolved', tone: 'good' },
};
