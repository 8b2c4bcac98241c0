import { isolate, ORG_ID } from './migration';

export const audits = `
  create table checklist_templates (
    id uuid primary key,
    ${ORG_ID},
    name text not null,
    type text not null,
    version integer not null default 1,
    items jsonb not null,
    archived boolean not null default false,
    edited jsonb not null default '{}',
    created_at timestamptz not null
  );

  create table checklist_versions (
    ${ORG_ID},
    template_id uuid not null references checklist_templates,
    version integer not null,
    name text not null,
    type text not null,
    items jsonb not null,
    primary key (template_id, version)
  );

  create table audits (
    id uuid primary key,
    ${ORG_ID},
    branch_id uuid not null references branches,
    template_id uuid not null references checklist_templates,
    template_version integer not null,
    template_name text not null,
    type text not null,
    auditor_id uuid not null,
    started_at timestamptz not null,
    submitted_at timestamptz,
    received_at timestamptz not null,
    date date not null,
    state text not null default 'draft',
    score double precision,
    all_na boolean not null default false
  );
  create index audits_by_branch on audits (branch_id, date);
  create index audits_by_org on audits (org_id, date, started_at, id);
  create index audit_drafts on audits (auditor_id) where state = 'draft';

  create table audit_items (
    ${ORG_ID},
    audit_id uuid not null references audits on delete cascade,
    item_id uuid not null,
    position smallint not null,
    text text not null,
    requires_photo boolean not null,
    weight smallint not null,
    result text,
    note text not null default '',
    photo_keys text[] not null default '{}',
    checks jsonb not null default '[]',
    checking_since timestamptz,
    ai_match text,
    ai_confidence double precision,
    ai_note text,
    needs_review boolean not null default false,
    edited jsonb not null default '{}',
    primary key (audit_id, item_id)
  );
  create index audit_items_checking on audit_items (checking_since) where checking_since is not null;

  ${isolate('checklist_templates', 'checklist_versions', 'audits', 'audit_items')}
`;
