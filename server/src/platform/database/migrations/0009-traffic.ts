import { isolate, ORG_ID } from './migration';

export const traffic = `
  create table traffic_counts (
    ${ORG_ID},
    branch_id uuid not null,
    date date not null,
    hour smallint not null check (hour between 0 and 23),
    visitors integer not null check (visitors >= 0),
    source text not null,
    recorded_at timestamptz not null,
    primary key (branch_id, date, hour)
  );

  create table traffic_days (
    ${ORG_ID},
    branch_id uuid not null,
    date date not null,
    hours integer[] not null,
    total integer not null,
    last_counter_hour smallint,
    primary key (branch_id, date)
  );
  create index traffic_days_by_org on traffic_days (org_id, date);

  -- Merges changed hours into the locked day row, so that concurrent writers cannot undo each other.
  create function summarise_traffic() returns trigger language plpgsql as $$
  begin
    insert into traffic_days as day (org_id, branch_id, date, hours, total, last_counter_hour)
    select org_id, branch_id, date,
           array[${Array.from({ length: 24 }, (_, hour) => `max(visitors) filter (where hour = ${hour})`).join(', ')}],
           sum(visitors), max(hour) filter (where source = 'counter')
    from changed group by org_id, branch_id, date order by branch_id, date
    on conflict (branch_id, date) do update set
      (hours, total) = (
        select array_agg(coalesce(fresh, kept) order by slot), sum(coalesce(fresh, kept))
        from unnest(excluded.hours, day.hours) with ordinality as merged (fresh, kept, slot)),
      last_counter_hour = greatest(day.last_counter_hour, excluded.last_counter_hour);
    return null;
  end $$;
  create trigger traffic_added after insert on traffic_counts
    referencing new table as changed for each statement execute function summarise_traffic();
  create trigger traffic_replaced after update on traffic_counts
    referencing new table as changed for each statement execute function summarise_traffic();

  create table feed_keys (
    id uuid primary key,
    ${ORG_ID},
    name text not null,
    key_hash text not null unique,
    revoked boolean not null default false,
    created_at timestamptz not null,
    last_used_at timestamptz
  );

  ${isolate('traffic_counts', 'traffic_days', 'feed_keys')}
`;
