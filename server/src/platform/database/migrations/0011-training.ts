import { isolate, ORG_ID } from './migration';

export const training = `
  create table training_modules (
    id uuid primary key,
    ${ORG_ID},
    title text not null,
    kind text not null,
    video_key text,
    body text,
    quiz jsonb not null,
    pass_mark smallint not null,
    archived boolean not null default false,
    edited jsonb not null default '{}',
    created_at timestamptz not null
  );

  create table curricula (
    id uuid primary key,
    ${ORG_ID},
    role text not null,
    module_ids uuid[] not null,
    edited jsonb not null default '{}',
    created_at timestamptz not null,
    unique (org_id, role)
  );

  create table training_progress (
    ${ORG_ID},
    user_id uuid not null references users,
    module_id uuid not null references training_modules,
    state text not null,
    best_score smallint not null default 0,
    updated_at timestamptz not null,
    primary key (user_id, module_id)
  );

  ${isolate('training_modules', 'curricula', 'training_progress')}
`;
