import type { ImportResult } from '@branchline/domain/branches/records';
import { toCsv } from '@branchline/domain/core/csv';
import { countOf } from '@branchline/domain/core/text';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';
import { Page } from '@/components/layout/page';
import { ActionButton } from '@/components/ui/action-button';
import { LineItem } from '@/components/ui/line-item';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Words } from '@/components/ui/words';
import { leaveScreen } from '@/src/lib/navigation';
import { shareFile } from '@/src/lib/share-file';
import { exportBranches } from './branch-actions';
import { ImportCounts, ImportPreview, ImportProblems } from './components/import-report';
import { pickImportFile, sendImport, type PickedFile } from './import-file';

const COLUMNS = [
  {
    title: 'Code, Name, Time zone',
    detail: 'Required. A known code updates its branch. Time zones look like Europe/Berlin.',
  },
  { title: 'Address, Region, Tags', detail: 'A column that you leave out changes nothing.' },
  { title: 'Manager email', detail: 'A manager who has no account yet is invited.' },
  { title: 'Monday to Sunday', detail: '07:00-21:00, or 07:00-12:00, 14:00-18:00, or closed.' },
];

function Guide(): ReactElement {
  return (
    <Panel title="Columns">
      {COLUMNS.map((column) => (
        <LineItem key={column.title} {...column} />
      ))}
      <ActionButton
        compact
        variant="secondary"
        icon={Download}
        label="Export a file to start from"
        onPress={exportBranches}
      />
    </Panel>
  );
}

function Invited({ invites }: Pick<ImportResult, 'invites'>): ReactElement | null {
  if (invites.length === 0) return null;
  const links = invites.flatMap(({ email, url }) => (url ? [[email, url]] : []));
  const share = (): Promise<void> => shareFile('invites.csv', 'text/csv', toCsv(['Email', 'Invite link'], links));
  return (
    <Panel title={`${countOf(invites.length, 'manager')} invited`}>
      <Words tone="soft">
        {links.length > 0
          ? 'This server sends no email, so pass each manager their link.'
          : 'Each takes over their branch on joining.'}
      </Words>
      {links.length > 0 ? (
        <ActionButton compact variant="soft" icon={Download} label="Get invite links" onPress={share} />
      ) : null}
    </Panel>
  );
}

export function ImportScreen(): ReactElement {
  const [report, setReport] = useState<{ file: PickedFile; result: ImportResult; saved: boolean }>();
  const [failure, setFailure] = useState<string>();
  const fail = (error: Error): void => setFailure(error.message);

  async function send(file: PickedFile, dryRun: boolean): Promise<void> {
    setFailure(undefined);
    const result = await sendImport(file, dryRun);
    setReport({ file, result, saved: !dryRun && result.problems.length === 0 });
  }
  async function preview(): Promise<void> {
    const file = await pickImportFile();
    if (!file) return;
    setReport(undefined);
    await send(file, true);
  }

  const rows = report ? countOf(report.result.created + report.result.updated, 'branch', 'branches') : '';
  const ready = report && !report.saved && report.result.problems.length === 0;
  const footer = report?.saved ? (
    <ActionButton label="Done" onPress={() => leaveScreen()} />
  ) : (
    <>
      {failure ? <Notice tone="bad" message={failure} /> : null}
      {ready ? <ActionButton label={`Import ${rows}`} onPress={() => send(report.file, false).catch(fail)} /> : null}
      <ActionButton
        label={report ? 'Choose another file' : 'Choose a CSV file'}
        icon={FileUp}
        variant={ready ? 'secondary' : 'primary'}
        onPress={() => preview().catch(fail)}
      />
    </>
  );
  return (
    <Page
      title="Import branches"
      intro={report?.saved ? undefined : 'Nothing is saved until you have seen the preview and confirmed.'}
      footer={footer}
    >
      {report?.saved ? <Notice tone="good" message={`${rows} imported`} /> : null}
      {report?.result.problems[0] ? <ImportProblems name={report.file.name} problems={report.result.problems} /> : null}
      {ready || report?.saved ? <ImportCounts name={report.file.name} result={report.result} /> : <Guide />}
      {ready ? <ImportPreview result={report.result} /> : null}
      {report?.saved ? <Invited invites={report.result.invites} /> : null}
    </Page>
  );
}
