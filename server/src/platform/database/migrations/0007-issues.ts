import { isolate, ORG_ID } from './migration';

export const issues = `
  create table issues (
    id uuid primary key,
    ${ORG_ID},
    branch_id uuid not null references branches,
    title text not null,
    category text not null,
    severity smallint not null check (severity between 1 and 3),
    description text not null default '',
    photo_keys text[] not null default '{}',
    state text not null default 'open',
    moves jsonb not null default '[]',
    created_by uuid not null,
    created_at timestamptz not null,
    received_at timestamptz not null,
    date date not null,
    resolved_at timestamptz,
    source_audit_id uuid,
    edited jsonb not null default '{}'
  );
  create index issues_by_branch on issues (branch_id, date);
  create index issues_by_org on issues (org_id, created_at, id);
  create index issues_unresolved on issues (org_id, branch_id) where resolved_at is null;
  create index issues_by_audit on issues (source_audit_id) where source_audit_id is not null;

  ${isolate('issues')}
`;
