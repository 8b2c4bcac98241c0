import type { BranchStatus } from '@branchline/domain/branches/records';
import { STATUS_NAMES } from '@branchline/domain/status/records';
import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/pill';
import { STATUS_TINTS } from '../row-words';

export const StatusPill = ({ status }: { status: BranchStatus }): ReactElement => (
  <Pill label={STATUS_NAMES[status]} tone={STATUS_TINTS[status]} dot />
);
