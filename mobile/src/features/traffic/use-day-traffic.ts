import type { CalendarDate } from '@branchline/domain/core/time';
import { trafficApi, type DayTraffic } from '@branchline/domain/traffic/api';
import { useCallback } from 'react';
import { useRead, type Read } from '@/src/lib/api/use-read';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';

const NO_HOURS = Array<number | null>(24).fill(null);
const NO_TRAFFIC: DayTraffic = { hours: NO_HOURS, averages: NO_HOURS, peaks: [] };

export function useDayTraffic(branchId: string, date: CalendarDate): Read<DayTraffic> {
  const overlay = useCallback(
    (day: DayTraffic | undefined, writes: QueuedWrite[]) => {
      const counts = writes.flatMap((write) =>
        isWriteTo(write, trafficApi.editDay) && write.input.params.id === branchId && write.input.params.date === date
          ? write.input.body.counts
          : [],
      );
      if (counts.length === 0) return day;
      const hours = [...(day ?? NO_TRAFFIC).hours];
      for (const { hour, visitors } of counts) hours[hour] = visitors;
      return { ...(day ?? NO_TRAFFIC), hours };
    },
    [branchId, date],
  );
  return useRead(trafficApi.day, { params: { id: branchId, date } }, { branchId, overlay });
}
