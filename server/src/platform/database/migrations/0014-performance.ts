import { isolate, ORG_ID } from './migration';

/** How the rows of one table count towards a branch's score. */
interface Source {
  table: string;
  date: string;
  counts: string;
  /** What each counted row adds to each column of the tallies. */
  adds: Record<string, string>;
  /** A join that `adds` needs. */
  joined?: string;
  /** A statement to run first. */
  first?: string;
}

const SOURCES: Source[] = [
  {
    table: 'tasks',
    date: 'counted_on',
    counts: 'counted and created_at <= due_at and not unscored',
    adds: { tasks: '1', tasks_on_time: '(done_at <= due_at and not late_before)::int' },
  },
  {
    table: 'audits',
    date: 'date',
    counts: `state = 'submitted' and not all_na`,
    adds: { audits: '1', audit_points: 'score' },
  },
  {
    table: 'issues',
    date: 'date',
    counts: 'true',
    joined: 'left join score_settings using (org_id)',
    adds: { issues: '1', issues_on_time: '(resolved_at <= created_at + time_to_fix(fix_hours, severity))::int' },
    // A change of the time allowed takes this lock exclusively, and recounts.
    first:
      'perform pg_advisory_xact_lock_shared(fix_hours_lock(org_id)) from (select distinct org_id from $rows) as o;',
  },
  {
    table: 'shifts',
    date: 'date',
    counts: 'true',
    adds: { shifts: '1', shifts_on_time: '(first_in_at is not null and not late)::int' },
  },
  { table: 'clock_events', date: 'date', counts: 'true', adds: { clock_events: '1' } },
];

/** Adds the difference that a statement made. Rows are locked in one order, and only those whose counts change. */
function tallyTrigger(source: Source, event: string, sides: ('old' | 'new')[]): string {
  const { table, date, counts, adds, joined = '', first = '' } = source;
  const columns = Object.keys(adds);
  const each = (text: (column: string) => string, separator = ', '): string => columns.map(text).join(separator);
  const signed = sides.map(
    (side) => `
      select org_id, branch_id, ${date} as date,
             ${each((column) => `${side === 'old' ? '-' : ''}coalesce(${adds[column]}, 0) as ${column}`)}
      from ${side}_rows ${joined} where ${counts}`,
  );
  return `
    create function tally_${table}_${event}() returns trigger language plpgsql as $$
    begin
      ${first.replace('$rows', `${sides[0]}_rows`)}
      insert into score_tallies as tally (org_id, branch_id, days, starts_on, ${columns.join(', ')})
      select org_id, branch_id, days, starts_on, ${each((column) => `sum(${column})`)}
      from (
        select org_id, branch_id, date, ${each((column) => `sum(${column}) as ${column}`)}
        from (${signed.join(' union all ')}) as signed
        group by org_id, branch_id, date having ${each((column) => `sum(${column}) <> 0`, ' or ')}
      ) as daily, lateral (values (1, date), (7, week_start(date))) as tile (days, starts_on)
      group by days, starts_on, branch_id, org_id order by days desc, starts_on, branch_id
      on conflict (branch_id, days, starts_on) do update
        set ${each((column) => `${column} = tally.${column} + excluded.${column}`)};
      return null;
    end $$;
    create trigger tally_${event} after ${event} on ${table}
      referencing ${sides.map((side) => `${side} table as ${side}_rows`).join(' ')}
      for each statement execute function tally_${table}_${event}();`;
}

export const performance = `
  create table score_settings (
    ${ORG_ID} primary key,
    weights jsonb not null,
    targets jsonb not null,
    fix_hours jsonb not null,
    edited jsonb not null default '{}'
  );

  -- A branch's counts for one day (days = 1) or one week from Monday (days = 7). They include records that are
  -- not due yet, which a read subtracts, so that the passing of time never changes a row.
  create table score_tallies (
    ${ORG_ID},
    branch_id uuid not null,
    days smallint not null,
    starts_on date not null,
    tasks integer not null default 0,
    tasks_on_time integer not null default 0,
    audits integer not null default 0,
    issues integer not null default 0,
    issues_on_time integer not null default 0,
    shifts integer not null default 0,
    shifts_on_time integer not null default 0,
    clock_events integer not null default 0,
    audit_points double precision not null default 0,
    primary key (branch_id, days, starts_on)
  ) with (fillfactor = 85);
  create index score_tallies_by_org on score_tallies (org_id, days, starts_on);

  -- The latest week whose Monday summary has gone out in a time zone.
  create table score_digests (
    ${ORG_ID},
    time_zone text not null,
    monday date not null,
    primary key (org_id, time_zone)
  );

  create index tasks_by_counted_day on tasks (branch_id, counted_on);
  create index shifts_not_clocked on shifts (org_id, date, "end") where first_in_at is null;

  create function week_start(day date) returns date language sql immutable parallel safe
    return day - ((day - date '1800-01-06') % 7);

  create function time_to_fix(fix_hours jsonb, severity smallint) returns interval language sql immutable parallel safe
    return interval '1 hour' * case severity
      when 3 then coalesce((fix_hours -> 'severity3')::int, 24)
      when 2 then coalesce((fix_hours -> 'severity2')::int, 72)
      else coalesce((fix_hours -> 'severity1')::int, 168) end;

  create function fix_hours_lock(org uuid) returns bigint language sql immutable
    return hashtextextended('fix hours ' || org::text, 0);

  ${SOURCES.flatMap((source) => [
    tallyTrigger(source, 'insert', ['new']),
    tallyTrigger(source, 'update', ['old', 'new']),
    tallyTrigger(source, 'delete', ['old']),
  ]).join('')}

  ${isolate('score_settings', 'score_tallies', 'score_digests')}
`;
