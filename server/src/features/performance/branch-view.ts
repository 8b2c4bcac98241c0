import type { Branch } from '@branchline/domain/branches/records';
import { addDays, localDate, type CalendarDate } from '@branchline/domain/core/time';
import { resolvePeriod, type Period, type PeriodChoice } from '@branchline/domain/performance/period';
import type { ScoreSettings } from '@branchline/domain/performance/settings';
import { countedHours, type CountedHour } from '@branchline/domain/performance/staffing';
import { sql } from 'kysely';
import type { MemberWork } from '#server/platform/http/route';
import type { OrgWork } from '#server/platform/work';
import { branchStore } from '../branches/store';
import { within } from './lapse-sql';
import { readSettings } from './settings';

/** What every read about one branch starts from. */
export interface BranchView {
  branch: Branch;
  today: CalendarDate;
  period: Period;
  settings: ScoreSettings;
}

export async function viewOf(call: MemberWork & { params: { id: string }; query: PeriodChoice }): Promise<BranchView> {
  const branch = await branchStore.find(call, call.params.id);
  const today = localDate(call.now, branch.timeZone);
  return { branch, today, period: resolvePeriod(call.query, today), settings: await readSettings(call) };
}

export async function readCountedHours({ db }: OrgWork, branch: Branch, period: Period): Promise<CountedHour[]> {
  type Row = {
    days: { date: CalendarDate; hours: (number | null)[] }[] | null;
    shifts: { start: string; end: string }[] | null;
  };
  const withEve = { from: addDays(period.from, -1), to: period.to };
  const { rows } = await sql<Row>`
    select (select json_agg(json_build_object('date', date, 'hours', hours)) from traffic_days
            where branch_id = ${branch.id} and ${within('date', period)}) as days,
           (select json_agg(json_build_object('start', start, 'end', "end")) from shifts
            where branch_id = ${branch.id} and ${within('date', withEve)}) as shifts`.execute(db);
  return countedHours(rows[0]?.days ?? [], rows[0]?.shifts ?? [], branch.timeZone);
}
