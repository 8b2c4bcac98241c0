import { accountApi } from '@branchline/domain/accounts/api';
import type { Colleague } from '@branchline/domain/accounts/records';
import { ROLE_NAMES } from '@branchline/domain/accounts/roles';
import { indexById } from '@branchline/domain/core/collections';
import { compareNames } from '@branchline/domain/core/text';
import { useMemo } from 'react';
import type { PickOption } from '@/components/form/option-list';
import { useRead } from '@/src/lib/api/use-read';

export interface ColleagueDirectory {
  /** Active colleagues, by name. */
  people: Colleague[];
  atBranch: (branchId: string) => Colleague[];
  nameOf: (userId: string | null | undefined) => string;
}

function buildDirectory(all: Colleague[]): ColleagueDirectory {
  const byId = indexById(all);
  const people = all.filter((person) => person.active).sort((a, b) => compareNames(a.name, b.name));
  return {
    people,
    atBranch: (branchId) => people.filter((person) => person.branchIds.includes(branchId)),
    nameOf: (id) => byId.get(id ?? '')?.name ?? 'A colleague',
  };
}

const built = new WeakMap<Colleague[], ColleagueDirectory>();
const NONE: Colleague[] = [];

/** Names of HQ and of everyone at the user's branches. It works offline. */
export function useColleagues(): ColleagueDirectory {
  const all = useRead(accountApi.colleagues).data?.items ?? NONE;
  return useMemo(() => built.get(all) ?? built.set(all, buildDirectory(all)).get(all), [all]) as ColleagueDirectory;
}

export const personOptions = (people: readonly Colleague[]): PickOption[] =>
  people.map(({ id, name, role }) => ({ value: id, label: name, detail: ROLE_NAMES[role] }));
