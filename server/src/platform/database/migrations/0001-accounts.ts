import { isolate, ORG_ID } from './migration';

export const accounts = `
  create function current_org() returns uuid language sql stable parallel safe
    return nullif(current_setting('branchline.org_id', true), '')::uuid;

  create table server_secrets (name text primary key, value text not null);

  create table organisations (
    id uuid primary key,
    name text not null,
    demo boolean not null default false,
    created_at timestamptz not null
  );
  alter table organisations enable row level security, force row level security;
  create policy own_organisation on organisations using (current_org() is null or id = current_org());

  create table users (
    id uuid primary key,
    org_id uuid references organisations,
    name text not null,
    email text not null unique,
    email_proven boolean not null default false,
    password_hash text,
    role text check (role in ('hq_admin', 'auditor', 'manager', 'staff')),
    branch_ids uuid[] not null default '{}',
    push_tokens text[] not null default '{}',
    active boolean not null default true,
    edited jsonb not null default '{}',
    created_at timestamptz not null,
    check ((org_id is null) = (role is null))
  );
  create index users_by_org on users (org_id, role);
  create index users_by_branch on users using gin (branch_ids) with (fastupdate = off);

  create table sessions (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    generation integer not null default 0,
    push_token text,
    refreshed_at timestamptz not null
  );
  create index sessions_by_age on sessions (refreshed_at);
  create index sessions_by_user on sessions (user_id);

  create table sign_on_links (
    issuer text not null,
    subject text not null,
    user_id uuid not null references users on delete cascade,
    primary key (issuer, subject)
  );
  create index sign_on_links_by_user on sign_on_links (user_id);

  create table account_attempts (email text not null, source text not null, at timestamptz not null);
  create index account_attempts_by_email on account_attempts (email, source, at);

  create table invites (
    id uuid primary key,
    ${ORG_ID} references organisations,
    email text not null,
    role text not null,
    branch_ids uuid[] not null,
    state text not null default 'pending',
    generation integer not null default 0,
    emailed boolean not null,
    invited_by uuid not null,
    expires_at timestamptz not null,
    created_at timestamptz not null
  );
  create index invites_pending on invites (org_id, email) where state = 'pending';

  create table write_receipts (
    user_id uuid not null,
    key uuid not null,
    result json,
    created_at timestamptz not null,
    primary key (user_id, key)
  );

  ${isolate('users', 'invites')}
`;
