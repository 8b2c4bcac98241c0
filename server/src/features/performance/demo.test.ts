import { branchApi } from '@branchline/domain/branches/api';
import { performanceApi } from '@branchline/domain/performance/api';
import { expect, test } from 'vitest';
import { enterDemo } from '#testing/demo';
import { serverForThisFile } from '#testing/vitest-server';
import { PLANTED } from '../demo/planted';

const server = await serverForThisFile();

test('the findings name the problems planted in the demo, and its healthy branch gets none', async () => {
  server.setTime('2026-06-17T10:00:00Z');
  const hq = await enterDemo(server, 'hq_admin');
  const { items: branches } = await hq.call(branchApi.directory);
  const { missedTask, understaffedPeak, failingItem, recurringCategory, healthy } = PLANTED;
  for (const days of [7, 28, 90]) {
    async function findingsAt({ branch }: { branch: string }) {
      const params = { id: branches.find(({ name }) => name === branch)!.id };
      const { items } = await hq.call(performanceApi.findings, { params, query: { days } });
      return items.map((item) =>
        item.kind === 'measure' ? item.measure : { weekday: item.weekday, hours: item.hours },
      );
    }
    expect(await findingsAt(missedTask)).toContainEqual({
      kind: 'task',
      subject: missedTask.title,
      weekday: missedTask.weekday,
    });
    expect(await findingsAt(understaffedPeak)).toContainEqual({
      weekday: understaffedPeak.weekday,
      hours: expect.arrayContaining([...understaffedPeak.hours]),
    });
    expect(await findingsAt(failingItem)).toContainEqual({ kind: 'auditItem', subject: failingItem.text });
    expect(await findingsAt(recurringCategory)).toContainEqual({
      kind: 'issueCategory',
      subject: recurringCategory.category,
    });
    expect(await findingsAt(healthy)).toEqual([]);
  }
});
