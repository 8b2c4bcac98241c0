import { isolate, ORG_ID } from './migration';

export const tasks = `
  create table tasks (
    id uuid primary key,
    ${ORG_ID},
    branch_id uuid not null,
    date date not null,
    template_id uuid,
    assignment_id uuid,
    title text not null,
    description text not null default '',
    assignee_id uuid,
    priority text not null default 'normal',
    starts_at timestamptz,
    due_at timestamptz not null,
    steps jsonb not null default '[]',
    reference_keys text[] not null default '{}',
    proof_required boolean not null default false,
    proof_asked_at timestamptz,
    proof_keys text[] not null default '{}',
    approval_required boolean not null default false,
    approval text,
    seen_at timestamptz,
    started_at timestamptz,
    done_at timestamptz,
    done_by uuid,
    blocked_reason text,
    cancelled_at timestamptz,
    excused_at timestamptz,
    redo_id uuid,
    redo_of_id uuid,
    late_before boolean not null default false,
    unscored boolean not null default false,
    counted_on date not null,
    counted boolean not null generated always as
      (redo_id is null and (done_at is not null or (cancelled_at is null and excused_at is null))) stored,
    created_by uuid,
    created_at timestamptz not null,
    edited jsonb not null default '{}'
  );
  create index tasks_by_plan on tasks (branch_id, date);
  -- A repeating assignment is tracked one day at a time.
  create index tasks_by_assignment on tasks (assignment_id, counted_on) where assignment_id is not null;
  create index tasks_unfinished on tasks (org_id, due_at) where counted and done_at is null;
  create index tasks_by_org on tasks (org_id, date);
  create index tasks_assigned_open on tasks (org_id, branch_id) where template_id is null and counted and done_at is null;
  create index tasks_by_assignee on tasks (assignee_id) where assignee_id is not null and done_at is null;
  create index tasks_awaiting_approval on tasks (org_id) where approval = 'pending';

  create table task_events (
    id uuid primary key,
    ${ORG_ID},
    task_id uuid not null,
    kind text not null,
    "by" uuid,
    at timestamptz not null,
    received_at timestamptz not null,
    note text not null default '',
    position bigint generated always as identity
  );
  create index task_events_by_task on task_events (task_id);

  ${isolate('tasks', 'task_events')}
`;
