import { isolate, ORG_ID } from './migration';

export const alerts = `
  create table notifications (
    id uuid primary key,
    ${ORG_ID},
    user_id uuid not null,
    title text not null,
    body text not null,
    target_type text not null,
    target_id text not null,
    once_key text,
    read boolean not null default false,
    created_at timestamptz not null
  );
  create index notifications_by_user on notifications (user_id, created_at, id);
  create index notifications_unread on notifications (user_id) where not read;
  create index notifications_read on notifications (created_at) where read;
  create unique index notifications_once on notifications (user_id, once_key) where once_key is not null;

  ${isolate('notifications')}
`;
