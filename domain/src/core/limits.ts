const MB = 1024 * 1024;

/** Past any of these the answer is a quick refusal that names the limit. */
export const LIMITS = {
  jsonBytes: 2 * MB,
  photoBytes: 15 * MB,
  photoPixels: 50_000_000,
  photosPerRecord: 20,
  videoBytes: 1024 * MB,
  importBytes: 5 * MB,
  importRows: 10_000,
  feedCounts: 10_000,
  targetBranches: 10_000,
  taskSteps: 100,
  checklistItems: 500,
  titleLength: 300,
  longTextLength: 50_000,
  reportDays: 366,
  pageSize: 1000,
  requestsPerMinute: 6000,
  failedSignIns: 10,
} as const;
