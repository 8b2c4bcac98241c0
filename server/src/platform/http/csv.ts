import { toCsv, type Cell } from '@branchline/domain/core/csv';
import type { FastifyReply } from 'fastify';

/** Marks the reply as a download and returns its text. The file name must not hold users' text. */
export function asCsvFile(reply: FastifyReply, fileName: string, header: string[], rows: Cell[][]): string {
  reply.type('text/csv; charset=utf-8').header('content-disposition', `attachment; filename="${fileName}"`);
  return toCsv(header, rows);
}
