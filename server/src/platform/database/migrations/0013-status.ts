import { isolate, ORG_ID } from './migration';

/** Adds the difference that a statement made to each day's plan. Rows are locked in one order. */
function planTrigger(event: string, sides: ('old' | 'new')[]): string {
  const signed = sides.map(
    (side) => `
      select org_id, branch_id, date, ${side === 'old' ? -1 : 1} as sign, done_at from ${side}_rows where counted`,
  );
  return `
    create function count_plans_${event}() returns trigger language plpgsql as $$
    begin
      insert into plan_counts as plan (org_id, branch_id, date, total, done, last_done_at)
      select * from (
        select org_id, branch_id, date, sum(sign) as total, sum(sign * (done_at is not null)::int) as done,
               max(done_at) filter (where sign = 1)
        from (${signed.join(' union all ')}) as signed group by branch_id, date, org_id
      ) as difference where total <> 0 or done <> 0 order by branch_id, date
      on conflict (branch_id, date) do update set
        total = plan.total + excluded.total,
        done = plan.done + excluded.done,
        last_done_at = greatest(plan.last_done_at, excluded.last_done_at);
      return null;
    end $$;
    create trigger count_plans_${event} after ${event} on tasks
      referencing ${sides.map((side) => `${side} table as ${side}_rows`).join(' ')}
      for each statement execute function count_plans_${event}();`;
}

export const status = `
  -- What holds for a branch until something is written to it, or until holds_until.
  create table branch_states (
    ${ORG_ID},
    branch_id uuid primary key references branches on delete cascade,
    date date not null,
    holds_until timestamptz not null,
    underneath text not null,
    opened_at timestamptz,
    opening_text text not null,
    causes jsonb not null,
    open_issues integer not null,
    usual_totals integer[],
    had_counter boolean not null
  ) with (fillfactor = 70);
  create index branch_states_by_expiry on branch_states (holds_until);

  create table plan_counts (
    ${ORG_ID},
    branch_id uuid not null,
    date date not null,
    total integer not null,
    done integer not null,
    last_done_at timestamptz,
    primary key (branch_id, date)
  ) with (fillfactor = 85);
  ${planTrigger('insert', ['new'])}
  ${planTrigger('update', ['old', 'new'])}
  ${planTrigger('delete', ['old'])}

  create table device_sightings (
    ${ORG_ID},
    branch_id uuid primary key,
    seen_at timestamptz not null
  ) with (fillfactor = 70);

  create function sight_clocking_devices() returns trigger language plpgsql as $$
  begin
    insert into device_sightings as sighting (org_id, branch_id, seen_at)
    select org_id, branch_id, max(received_at) from added where corrected_by is null
    group by branch_id, org_id order by branch_id
    on conflict (branch_id) do update set seen_at = greatest(sighting.seen_at, excluded.seen_at);
    return null;
  end $$;
  create trigger sight_devices after insert on clock_events
    referencing new table as added for each statement execute function sight_clocking_devices();

  -- A count for an earlier day changes what is usual today, so the branch's state is worked out again.
  create function expire_usual_traffic() returns trigger language plpgsql as $$
  begin
    update branch_states as state set holds_until = 'epoch'
    from (select distinct branch_id, date from changed) as day
    where state.branch_id = day.branch_id and state.date - day.date in (1, 2, 3, 4, 5, 6, 7, 14, 21, 28);
    return null;
  end $$;
  create trigger expire_usual_on_insert after insert on traffic_days
    referencing new table as changed for each statement execute function expire_usual_traffic();
  create trigger expire_usual_on_update after update on traffic_days
    referencing new table as changed for each statement execute function expire_usual_traffic();

  create table branch_events (
    id uuid primary key,
    ${ORG_ID},
    branch_id uuid not null references branches on delete cascade,
    at timestamptz not null,
    kind text not null,
    title text not null,
    why text not null,
    by uuid,
    -- Opening and closing by the clock, which is kept for a limited time.
    routine boolean not null default false,
    -- Set until HQ has had its grouped alert: the people who know already.
    known_to uuid[]
  );
  create index branch_events_by_branch on branch_events (branch_id, at);
  create index branch_events_routine on branch_events (at) where routine;
  create index branch_events_for_hq on branch_events (org_id) where known_to is not null;

  create index audits_latest on audits (branch_id, type, submitted_at desc, id desc) where state = 'submitted';
  create index shifts_awaited on shifts (org_id, start) where first_in_at is null;

  ${isolate('branch_states', 'plan_counts', 'device_sightings', 'branch_events')}
`;
