import { alertApi } from '@branchline/domain/alerts/api';
import type { Branch } from '@branchline/domain/branches/records';
import { instantAt, spanOn, type Instant } from '@branchline/domain/core/time';
import { clockApi, leaveApi, shiftApi } from '@branchline/domain/workforce/api';
import type { ClockEvent, LeaveRequest, Shift } from '@branchline/domain/workforce/records';
import type { RunningServer } from '#server/server';
import { newFranchise, type Franchise, type Person } from './franchise';

export interface Rota extends Franchise {
  branch: Branch;
  manager: Person;
  ada: Person;
  /** "2026-06-01 09:00" on the branch's clock. */
  at: (wall: string) => Instant;
  /** Plans "09:00-17:00" for Ada, or for someone else. */
  plan: (date: string, times: string, person?: { id: string }) => Promise<Shift>;
  /** Ada clocks, with that as her device's time. */
  punch: (type: ClockEvent['type'], wall: string) => Promise<ClockEvent>;
  askLeave: (from: string, to: string) => Promise<LeaveRequest>;
}

/** A branch with its manager and one member of staff, Ada. */
export async function newRota(server: RunningServer, timeZone = 'Europe/Istanbul'): Promise<Rota> {
  const franchise = await newFranchise(server);
  const branch = await franchise.addBranch({ timeZone, code: 'IST-01' });
  const manager = await franchise.addPerson('manager', [branch], 'Mert Kaya');
  const ada = await franchise.addPerson('staff', [branch], 'Ada Yılmaz');
  const at: Rota['at'] = (wall) => instantAt(wall.slice(0, 10), wall.slice(11), timeZone);
  return {
    ...franchise,
    branch,
    manager,
    ada,
    at,
    plan(date, times, person = ada) {
      const span = spanOn(date, { start: times.slice(0, 5), end: times.slice(6) }, timeZone);
      return manager.call(shiftApi.create, { body: { branchId: branch.id, userId: person.id, ...span } });
    },
    punch: (type, wall) => ada.call(clockApi.create, { body: { branchId: branch.id, type, at: at(wall) } }),
    askLeave: (from, to) => ada.call(leaveApi.create, { body: { from, to, reason: 'A family wedding' } }),
  };
}

export const alertTitlesOf = async (person: Person): Promise<string[]> =>
  (await person.call(alertApi.list)).items.map((alert) => alert.title).sort();
