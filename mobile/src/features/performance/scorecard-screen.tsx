import { performanceApi } from '@branchline/domain/performance/api';
import type { Findings, Scorecard } from '@branchline/domain/performance/records';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { MoreMenu } from '@/components/layout/more-menu';
import { Page } from '@/components/layout/page';
import { Column, Row } from '@/components/ui/flex';
import { Loaded } from '@/components/ui/read-states';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { useBranches } from '@/src/features/branches/use-branches';
import { useRead, type Read } from '@/src/lib/api/use-read';
import { shareFile } from '@/src/lib/share-file';
import { openComparison } from './actions';
import { BesidePanel } from './components/beside-panel';
import { ChangePanel } from './components/change-panel';
import { FindingsPanel } from './components/findings-panel';
import { PartsPanel } from './components/parts-panel';
import { PeersPanel } from './components/peers-panel';
import { PeriodBar } from './components/period-bar';
import { ScorePanel } from './components/score-panel';
import { branchReport } from './report';
import { fileStem, shareSheet } from './sharing';
import { scorecardSheet, trendSheet } from './sheets';
import { RENEWED, usePeriod } from './use-period';

function ScorecardMenu({ card, findings }: { card: Scorecard; findings: Findings | undefined }): ReactElement {
  const { branches } = useBranches();
  const stem = (what: string): string => fileStem(card.name, what, card.period.to);
  return (
    <MoreMenu
      title="Scorecard"
      actions={[
        findings !== undefined && {
          label: 'Share report',
          detail: 'One page to send or print',
          icon: Share2,
          onPress: () => shareFile(`${stem('report')}.html`, 'text/html', branchReport(card, findings)),
        },
        {
          label: 'Export figures as CSV',
          icon: Download,
          onPress: () => shareSheet(stem('scorecard'), scorecardSheet(card)),
        },
        { label: 'Export trend as CSV', icon: ChartLine, onPress: () => shareSheet(stem('trend'), trendSheet(card)) },
        branches.length > 1 && {
          label: 'Compare with other branches',
          icon: Columns3,
          onPress: () => openComparison([card.branchId]),
        },
      ]}
    />
  );
}

function Panels({ card, findings }: { card: Scorecard; findings: Read<Findings> }): ReactElement {
  const wide = useWideScreen();
  const Frame = wide ? Row : Column;
  return (
    <Frame gap="md" {...(wide && { top: true })}>
      <Column gap="md" grow={wide}>
        <ScorePanel card={card} />
        <ChangePanel card={card} />
        <FindingsPanel branchId={card.branchId} read={findings} />
      </Column>
      <Column gap="md" grow={wide}>
        <PartsPanel card={card} />
        <BesidePanel card={card} />
        <PeersPanel card={card} />
      </Column>
    </Frame>
  );
}

/** How a branch is doing, why that changed, and what to do next. */
export function ScorecardScreen({ branchId }: { branchId: string }): ReactElement {
  const [query] = usePeriod();
  const [input, options] = [
    { params: { id: branchId }, query },
    { ...RENEWED, branchId },
  ];
  const read = useRead(performanceApi.scorecard, input, options);
  const findings = useRead(performanceApi.findings, input, options);
  const { nameOf } = useBranches();
  return (
    <Page
      wide
      label="Performance"
      title={read.data?.name ?? nameOf(branchId)}
      actions={read.data && <ScorecardMenu card={read.data} findings={findings.data} />}
    >
      <PeriodBar shown={read.data} />
      <Loaded read={read}>{(card) => <Panels card={card} findings={findings} />}</Loaded>
    </Page>
  );
}
