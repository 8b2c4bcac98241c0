import { isolate, ORG_ID } from './migration';

export const workforce = `
  create table shifts (
    id uuid primary key,
    ${ORG_ID},
    branch_id uuid not null,
    user_id uuid not null,
    start timestamptz not null,
    "end" timestamptz not null check ("end" > start),
    date date not null,
    first_in_at timestamptz,
    late boolean not null default false,
    edited jsonb not null default '{}'
  );
  create index shifts_by_branch on shifts (branch_id, date);
  create index shifts_by_user on shifts (user_id, start);
  create index shifts_by_end on shifts (org_id, "end");

  create table clock_events (
    id uuid primary key,
    ${ORG_ID},
    branch_id uuid not null,
    user_id uuid not null,
    type text not null,
    at timestamptz not null,
    received_at timestamptz not null,
    date date not null,
    shift_id uuid,
    late boolean not null default false,
    corrected_by uuid,
    turn integer not null default 0
  );
  create index clock_events_by_branch on clock_events (branch_id, date);
  create index clock_events_by_user on clock_events (user_id, at);

  create table leave_requests (
    id uuid primary key,
    ${ORG_ID},
    user_id uuid not null references users,
    "from" date not null,
    "to" date not null check ("to" >= "from"),
    reason text not null default '',
    state text not null default 'pending',
    decided_by uuid,
    edited jsonb not null default '{}',
    created_at timestamptz not null
  );
  create index leave_by_user on leave_requests (user_id, "to");
  create index leave_by_org on leave_requests (org_id, created_at, id);

  ${isolate('shifts', 'clock_events', 'leave_requests')}
`;
