import { isolate, ORG_ID } from './migration';

export const plans = `
  create table schedule_templates (
    id uuid primary key,
    ${ORG_ID},
    name text not null,
    branch_ids uuid[] not null default '{}',
    target jsonb not null default '{}',
    weekdays integer[] not null,
    tasks jsonb not null,
    archived boolean not null default false,
    created_by uuid,
    created_at timestamptz not null,
    edited jsonb not null default '{}'
  );
  create index schedule_templates_by_org on schedule_templates (org_id, created_at, id);

  -- When the sweep next owes each branch a plan. A branch with no row is owed one now.
  create table plan_turns (
    branch_id uuid primary key,
    ${ORG_ID},
    next_at timestamptz not null
  );

  ${isolate('schedule_templates', 'plan_turns')}
`;
