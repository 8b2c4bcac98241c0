import { isolate, ORG_ID } from './migration';

export const branches = `
  create table branches (
    id uuid primary key,
    ${ORG_ID} references organisations,
    name text not null,
    code text,
    address_text text not null default '',
    region text,
    tags text[] not null default '{}',
    time_zone text not null,
    manager_id uuid references users,
    hours jsonb,
    closures jsonb not null default '[]',
    hand_set jsonb,
    hand_set_attention jsonb,
    status text not null default 'open',
    status_updated_at timestamptz not null,
    archived boolean not null default false,
    edited jsonb not null default '{}',
    created_at timestamptz not null
  );
  create index branches_by_org on branches (org_id, created_at, id);
  create unique index branches_by_code on branches (org_id, lower(code));

  ${isolate('branches')}
`;
