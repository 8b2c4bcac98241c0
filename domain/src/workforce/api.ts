import { object } from 'yup';
import { LEADS, MANAGERS, ROLES } from '../accounts/roles';
import { endpoint, type Listing } from '../core/endpoint';
import {
  calendarDate,
  createStamp,
  editStamp,
  flag,
  instant,
  longText,
  oneOf,
  pageQuery,
  recordId,
  wallTime,
} from '../core/fields';
import { LIMITS } from '../core/limits';
import { daysBetween } from '../core/time';
import type { ClockEvent, LeaveRequest, OwnClock, Shift, ShiftWeek, Stint, WeekCopy } from './records';

const branchId = recordId().required('Choose a branch');
const userId = recordId().required('Choose a person');
const rotaQuery = object({
  ...pageQuery,
  branchId: recordId(),
  userId: recordId(),
  from: calendarDate(),
  to: calendarDate(),
});

/** A shift as the form holds it, on the branch's clock. */
export const shiftFormSchema = object({
  userId,
  date: calendarDate().required('Choose a day'),
  start: wallTime().required('Enter when it starts'),
  end: wallTime().required('Enter when it ends'),
});

export const shiftApi = {
  list: endpoint<Listing<Shift>>()({
    method: 'GET',
    path: '/shifts',
    summary: 'List shifts, earliest first',
    allow: ROLES,
    topics: ['shifts'],
    query: rotaQuery,
  }),
  mine: endpoint<{ items: Shift[] }>()({
    method: 'GET',
    path: '/my-shifts',
    summary: 'Your running and coming shifts',
    allow: ROLES,
    topics: ['shifts'],
  }),
  week: endpoint<ShiftWeek>()({
    method: 'GET',
    path: '/branches/:id/shift-weeks/:date',
    summary: "A branch's shifts and leave in the week of a date",
    allow: LEADS,
    topics: ['shifts', 'leave'],
  }),
  copyWeek: endpoint<WeekCopy>()({
    method: 'POST',
    path: '/branches/:id/shift-weeks/:date/copy',
    summary: "Copy the previous week's shifts into the week of a date",
    allow: MANAGERS,
    topics: ['shifts'],
  }),
  read: endpoint<Shift>()({
    method: 'GET',
    path: '/shifts/:id',
    summary: 'Read a shift',
    allow: ROLES,
    topics: ['shifts'],
  }),
  create: endpoint<Shift>()({
    method: 'POST',
    path: '/shifts',
    summary: 'Add a shift',
    allow: MANAGERS,
    topics: ['shifts'],
    body: object({
      id: recordId(),
      branchId,
      userId,
      start: instant().required('Enter when it starts'),
      end: instant().required('Enter when it ends'),
    }),
  }),
  edit: endpoint<Shift>()({
    method: 'PATCH',
    path: '/shifts/:id',
    summary: 'Move a shift or give it to someone else',
    allow: MANAGERS,
    topics: ['shifts'],
    body: object({ ...editStamp, userId: recordId(), start: instant(), end: instant() }),
  }),
  remove: endpoint<void>()({
    method: 'DELETE',
    path: '/shifts/:id',
    summary: 'Delete a shift',
    allow: MANAGERS,
    topics: ['shifts'],
  }),
};

export const correctionFormSchema = object({
  date: calendarDate().required('Choose a day'),
  time: wallTime().required('Enter the time of leaving'),
});

export const clockApi = {
  state: endpoint<OwnClock>()({
    method: 'GET',
    path: '/clock',
    summary: 'Whether you are clocked in, and since when',
    allow: ROLES,
    topics: ['clock'],
  }),
  list: endpoint<Listing<ClockEvent>>()({
    method: 'GET',
    path: '/clock-events',
    summary: 'List clock events, earliest first',
    allow: ROLES,
    topics: ['clock'],
    query: rotaQuery,
  }),
  read: endpoint<ClockEvent>()({
    method: 'GET',
    path: '/clock-events/:id',
    summary: 'Read a clock event',
    allow: ROLES,
    topics: ['clock'],
  }),
  create: endpoint<ClockEvent>()({
    method: 'POST',
    path: '/clock-events',
    summary: 'Clock in or out',
    allow: ROLES,
    topics: ['clock'],
    body: object({ ...createStamp, branchId, type: oneOf(['in', 'out']).required('Choose in or out') }),
  }),
  correct: endpoint<ClockEvent>()({
    method: 'POST',
    path: '/clock-events/:id/correction',
    summary: 'Close a clock-in with the clock-out that was forgotten',
    allow: ROLES,
    topics: ['clock'],
    body: object({ outAt: instant().required('Enter the time of leaving') }),
  }),
  times: endpoint<{ items: Stint[] }>()({
    method: 'GET',
    path: '/branches/:id/times/:date',
    summary: 'Worked times in the week of a date. Staff get their own',
    allow: ROLES,
    topics: ['clock'],
  }),
  timesCsv: endpoint<string>()({
    method: 'GET',
    path: '/branches/:id/times/:date/export.csv',
    summary: 'The same as a spreadsheet',
    allow: ROLES,
  }),
};

export const leaveSchema = object({
  from: calendarDate().required('Choose the first day'),
  to: calendarDate()
    .required('Choose the last day')
    .test((to, { parent, createError }) => {
      const days = daysBetween((parent as { from: string }).from, to);
      if (days < 0) return createError({ message: 'The last day must be on or after the first' });
      return days >= LIMITS.reportDays
        ? createError({ message: `Ask for at most ${LIMITS.reportDays} days at a time` })
        : true;
    }),
  reason: longText(),
});

export const leaveApi = {
  list: endpoint<Listing<LeaveRequest>>()({
    method: 'GET',
    path: '/leave-requests',
    summary: 'Your leave and the leave that you decide, newest first',
    allow: ROLES,
    topics: ['leave'],
    query: object({
      ...pageQuery,
      branchId: recordId(),
      userId: recordId(),
      state: oneOf(['pending', 'approved', 'rejected']),
    }),
  }),
  read: endpoint<LeaveRequest>()({
    method: 'GET',
    path: '/leave-requests/:id',
    summary: 'Read a leave request',
    allow: ROLES,
    topics: ['leave'],
  }),
  create: endpoint<LeaveRequest>()({
    method: 'POST',
    path: '/leave-requests',
    summary: 'Ask for leave',
    allow: ROLES,
    topics: ['leave'],
    body: leaveSchema.shape({ ...createStamp, userId: recordId() }),
  }),
  decide: endpoint<LeaveRequest>()({
    method: 'POST',
    path: '/leave-requests/:id/decision',
    summary: 'Approve or reject leave. Approving over shifts needs removeShifts',
    allow: MANAGERS,
    topics: ['leave', 'shifts'],
    body: object({
      state: oneOf(['approved', 'rejected']).required('Choose approved or rejected'),
      removeShifts: flag(),
    }),
  }),
  withdraw: endpoint<void>()({
    method: 'DELETE',
    path: '/leave-requests/:id',
    summary: 'Withdraw your own request',
    allow: ROLES,
    topics: ['leave'],
  }),
};
