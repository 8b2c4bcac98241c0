import { branchApi } from '@branchline/domain/branches/api';
import type { BranchEntry } from '@branchline/domain/branches/records';
import { distinct, indexById } from '@branchline/domain/core/collections';
import { compareNames } from '@branchline/domain/core/text';
import { useMemo } from 'react';
import { useRead, type Read } from '@/src/lib/api/use-read';
import { DEVICE_ZONE } from '@/src/lib/device-zone';
import { useRemembered } from '@/src/lib/storage/remembered';
import { overlayDirectory } from './branch-writes';

export interface BranchDirectory {
  /** The user's branches that are not archived, by name. */
  branches: BranchEntry[];
  regions: string[];
  tags: string[];
  byId: Map<string, BranchEntry>;
  nameOf: (branchId: string) => string;
  zoneOf: (branchId: string | undefined) => string;
}

function buildDirectory(all: BranchEntry[]): BranchDirectory {
  const byId = indexById(all);
  const branches = all.filter((branch) => !branch.archived).sort((a, b) => compareNames(a.name, b.name));
  return {
    branches,
    regions: distinct(branches.flatMap((branch) => branch.region || [])).sort(compareNames),
    tags: distinct(branches.flatMap((branch) => branch.tags)).sort(compareNames),
    byId,
    nameOf: (id) => byId.get(id)?.name ?? 'Branch',
    zoneOf: (id) => byId.get(id ?? '')?.timeZone ?? DEVICE_ZONE,
  };
}

// Many components ask at once, and sorting thousands of names is worth doing once.
const built = new WeakMap<BranchEntry[], BranchDirectory>();
const NONE: BranchEntry[] = [];

/** Names, regions, tags and time zones of the user's branches. It works offline. */
export function useBranches(): BranchDirectory & { read: Read<unknown> } {
  const read = useRead(branchApi.directory, undefined, { overlay: overlayDirectory });
  const all = read.data?.items ?? NONE;
  const directory = useMemo(() => built.get(all) ?? built.set(all, buildDirectory(all)).get(all), [all]);
  return { ...(directory as BranchDirectory), read };
}

/** The branch that the user last worked in, or their first. Screens that show one branch at a time share it. */
export function useWorkingBranch(): [BranchEntry | undefined, (branchId: string) => void] {
  const { branches } = useBranches();
  const [id, setId] = useRemembered('working-branch', '');
  return [branches.find((branch) => branch.id === id) ?? branches[0], setId];
}
