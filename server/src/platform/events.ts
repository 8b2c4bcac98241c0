import type { OrgWork } from './work';

/** What one feature tells the others, inside its own transaction, without importing them. */
export interface Announcements {
  /** An issue was logged, edited or moved, or an audit was submitted. */
  attentionInputChanged: {
    branchId: string;
    /** People who were already told about the cause, and must not hear it again as a status change. */
    alreadyTold: string[];
  };
  /** Branches were added, or their hours, closures, status by hand, zone, region, tags or archiving changed. */
  branchesChanged: { branchIds: string[] };
  /** Someone was deactivated (`null`) or taken off these branches. Their open work there is released. */
  personLeft: { userId: string; branchIds: string[] | null };
}

export type Listeners = {
  [Name in keyof Announcements]?: (work: OrgWork, details: Announcements[Name]) => Promise<void>;
};
