// Who may call each route, stated apart from the routes themselves. The walk fails for a route that is missing here.

/** Open to the signed-out, to any account, or to these roles: (h)q admin, (a)uditor, (m)anager, (s)taff. */
export type Who = 'anyone' | 'account' | 'h' | 's' | 'ha' | 'hm' | 'ms' | 'hs' | 'ham' | 'hms' | 'hams';

/** What a call names, and so who else is refused: nothing, a record of the organisation, or one of a branch. */
export type Names = 'nothing' | 'organisation' | 'branch';

const group = (who: Who, names: Names, routes: string): [string, { who: Who; names: Names }][] =>
  routes.split(',').map((route) => [route.trim(), { who, names }]);

export const EXPECTATIONS = new Map([
  ...group(
    'anyone',
    'nothing',
    `GET /auth/options, POST /auth/sign-up, POST /auth/sign-in, POST /auth/refresh, POST /auth/demo,
    POST /auth/forgot-password, POST /auth/reset-password, POST /auth/sign-on/start, GET /auth/sign-on/callback,
    POST /auth/sign-on/finish, POST /invites/preview, GET /media/:key/stream, POST /traffic/feed`,
  ),
  ...group(
    'account',
    'nothing',
    `POST /auth/sign-out, GET /me, GET /me/sign-in-methods, POST /me/push-tokens, POST /orgs,
    POST /auth/change-password, POST /auth/sign-on/link, POST /invites/accept`,
  ),

  ...group(
    'hams',
    'nothing',
    `GET /directory/people, GET /directory/branches, GET /branches, GET /users, GET /notifications,
    POST /notifications/read-all, GET /issues, GET /tasks, GET /tasks/summary, GET /tasks/mine, POST /media, GET /curricula,
    GET /training-modules, GET /clock, GET /clock-events, GET /leave-requests, POST /leave-requests, GET /shifts, GET /my-shifts`,
  ),
  ...group(
    'ham',
    'nothing',
    `GET /board, GET /assignments, GET /audits, GET /checklist-templates, GET /schedule-templates,
    GET /traffic, GET /performance, GET /performance.csv, GET /performance/ranking, GET /performance/below-target,
    GET /performance/settings`,
  ),
  ...group('hm', 'nothing', 'GET /invites, GET /learners'),
  ...group('ms', 'nothing', 'POST /heartbeat'),
  ...group(
    'h',
    'nothing',
    `POST /branches, POST /branches/import, GET /branches.csv, POST /checklist-templates,
    PATCH /performance/settings, GET /traffic/feed-keys, POST /traffic/feed-keys, GET /traffic/comparison/:date,
    POST /training-modules`,
  ),

  ...group(
    'hams',
    'organisation',
    `GET /curricula/:id, GET /training-modules/:id, POST /training-modules/:id/start,
    POST /training-modules/:id/attempts`,
  ),
  ...group('ham', 'organisation', 'GET /checklist-templates/:id'),
  ...group(
    'h',
    'organisation',
    `PATCH /checklist-templates/:id, PATCH /training-modules/:id, POST /curricula, PATCH /curricula/:id,
    DELETE /traffic/feed-keys/:id, POST /users/:id/reset-link, PATCH /branches/:id, PUT /opening-hours`,
  ),

  ...group(
    'hams',
    'branch',
    `GET /branches/:id, GET /branches/:id/plans/:date, POST /branches/:id/plans/:date/generate,
    GET /issues/:id, POST /issues, GET /media/:key, GET /media/:key/link, GET /tasks/agenda, GET /tasks/:id,
    PATCH /tasks/:id/steps/:stepId, POST /tasks/:id/complete, POST /tasks/:id/seen, POST /tasks/:id/claim, POST /tasks/:id/proof,
    POST /tasks/:id/comments, POST /tasks/:id/block, POST /tasks/:id/unblock, POST /clock-events, GET /clock-events/:id,
    GET /branches/:id/times/:date, GET /branches/:id/times/:date/export.csv, GET /shifts/:id, GET /users/:id`,
  ),
  ...group(
    'ham',
    'branch',
    `GET /branches/:id/overview, GET /branches/:id/timeline, POST /tasks, PATCH /tasks/:id,
    POST /assignments, POST /assignments/check, GET /assignments/:id,
    GET /assignments/:id/tracking, GET /assignments/:id/results.csv, GET /assignments/:id/effect, GET /audits/:id,
    GET /schedule-templates/:id, GET /performance/comparison, GET /branches/:id/performance,
    GET /branches/:id/performance/findings, GET /branches/:id/performance/records, GET /branches/:id/performance/records.csv,
    GET /branches/:id/performance/staffing, GET /branches/:id/performance/peers, GET /branches/:id/traffic/days/:date,
    GET /branches/:id/traffic/peaks, GET /branches/:id/shift-weeks/:date`,
  ),
  // The walk's own records are the staff member's, the auditor's audit, or work that HQ sent.
  ...group(
    'hms',
    'branch',
    `PATCH /issues/:id, GET /users/:id/performance, GET /learners/:id, GET /leave-requests/:id,
    POST /clock-events/:id/correction`,
  ),
  ...group('s', 'branch', 'DELETE /leave-requests/:id'),
  ...group('hs', 'branch', 'PATCH /users/:id'),
  ...group(
    'ha',
    'branch',
    'POST /audits, PATCH /audits/:id/items/:itemId, POST /audits/:id/submit, DELETE /audits/:id',
  ),
  ...group(
    'h',
    'branch',
    `POST /tasks/approve, POST /tasks/:id/send-back, PATCH /assignments/:id,
    POST /assignments/:id/extend, POST /assignments/:id/branches,
    POST /assignments/:id/cancel, POST /assignments/:id/remind, POST /assignments/:id/excuse, POST /assignments/:id/issues`,
  ),
  ...group(
    'hm',
    'branch',
    `POST /branches/:id/status, POST /branches/:id/status/clear, POST /closures, POST /closures/:id/remove,
    POST /issues/:id/transition, POST /invites, POST /invites/:id/resend, POST /invites/:id/withdraw, POST /schedule-templates,
    PATCH /schedule-templates/:id, GET /branches/:id/performance/team, POST /traffic, PATCH /branches/:id/traffic/days/:date,
    POST /leave-requests/:id/decision, POST /shifts, PATCH /shifts/:id, DELETE /shifts/:id,
    POST /branches/:id/shift-weeks/:date/copy`,
  ),
]);

/** Everyone reads their own alerts and nobody else's. The walk's alert is the staff member's. */
export const OWNER_ONLY = ['GET /notifications/:id', 'PATCH /notifications/:id'];
