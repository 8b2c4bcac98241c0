import { isolate, ORG_ID } from './migration';

export const assignments = `
  create table assignments (
    id uuid primary key,
    ${ORG_ID},
    title text not null,
    search_text text not null default '',
    description text not null default '',
    steps text[] not null default '{}',
    priority text not null default 'normal',
    reference_keys text[] not null default '{}',
    proof_required boolean not null default false,
    approval_required boolean not null default false,
    target jsonb not null,
    assignee_id uuid,
    to_manager boolean not null default false,
    due jsonb not null,
    due_key text not null generated always as ((due ->> 'date') || (due ->> 'time')) stored,
    moves jsonb not null default '[]',
    repeat jsonb,
    paused boolean not null default false,
    measure jsonb,
    time_zone text not null default 'UTC',
    send_at timestamptz,
    sent_at timestamptz,
    reminded_at timestamptz,
    cancelled_at timestamptz,
    created_by uuid not null,
    created_at timestamptz not null,
    edited jsonb not null default '{}'
  );
  create index assignments_by_org on assignments (org_id, created_at, id);
  create index assignments_waiting on assignments (send_at) where sent_at is null and cancelled_at is null;
  create index assignments_repeating on assignments (org_id) where repeat is not null and cancelled_at is null;

  -- How far the reminders for a task's due time have got.
  create table task_chases (
    task_id uuid primary key,
    ${ORG_ID},
    due_at timestamptz not null,
    rungs_told smallint not null,
    next_at timestamptz
  );

  create index tasks_assigned_at_branch on tasks (branch_id, assignment_id) where assignment_id is not null;

  ${isolate('assignments', 'task_chases')}
`;
