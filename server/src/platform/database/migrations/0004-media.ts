import { isolate, ORG_ID } from './migration';

export const media = `
  create table media (
    id uuid primary key,
    ${ORG_ID},
    owner_id uuid not null,
    kind text not null,
    content_type text not null,
    bytes bigint not null,
    thumb_bytes integer not null default 0,
    state text not null default 'storing',
    branch_ids uuid[] not null default '{}',
    lead_branch_ids uuid[] not null default '{}',
    for_everyone boolean not null default false,
    uploaded_at timestamptz not null
  );
  create index media_unattached on media (uploaded_at) where state <> 'attached';

  ${isolate('media')}
`;
