import { METRIC_NAMES, METRICS } from '@branchline/domain/performance/measure';
import { shownChange } from '@branchline/domain/performance/change';
import { periodName } from '@branchline/domain/performance/period';
import type { Findings, Scorecard } from '@branchline/domain/performance/records';
import { targetOf, valueOf } from '@branchline/domain/performance/score';
import { changeSentence, countText, formatAmount, formatChange } from '@branchline/domain/performance/wording';
import { formatScore, formatShare, formatValue, NO_DATA } from '@branchline/domain/performance/wording';
import { color } from '@/src/lib/theme';
import { linePath, scaleFor } from './charts/geometry';

const escaped = (text: string): string => text.replace(/[&<>"']/g, (char) => `&#${char.charCodeAt(0)};`);
const element = (tag: string, text: string): string => `<${tag}>${escaped(text)}</${tag}>`;
const row = (tag: string, cells: string[]): string => `<tr>${cells.map((cell) => element(tag, cell)).join('')}</tr>`;

const STYLE = `
  @page { size: A4; margin: 14mm }
  body { font: 14px/1.4 Inter, system-ui, sans-serif; color: ${color.ink}; max-width: 680px; margin: 16px auto; padding: 0 12px }
  h1 { margin: 0 } h2 { font-size: 16px; margin: 18px 0 6px } p, ol { margin: 4px 0 } small { color: ${color.inkSoft}; display: block }
  .score { font-size: 40px; font-weight: 700; color: ${color.accent} }
  table { width: 100%; border-collapse: collapse; font-size: 13px }
  th, td { padding: 5px 4px; text-align: right; border-bottom: 1px solid ${color.line} } tr > :first-child { text-align: left }
  svg text { font-size: 11px; fill: ${color.inkSoft} }`;

function trendPicture({ trend }: Scorecard): string {
  const values = trend.map((point) => point.score);
  if (values.filter((value) => value !== null).length < 2) return '';
  const scale = scaleFor(values, { left: 30, right: 672, top: 8, bottom: 108 }, values.length);
  const grid = scale.ticks.map(
    (tick) =>
      `<path d="M30 ${scale.y(tick)}H672" stroke="${color.line}"/><text x="0" y="${scale.y(tick) + 4}">${tick}</text>`,
  );
  return `<h2>Trend</h2><small>Each point is the score of the seven days up to its date.</small>
    <svg viewBox="0 0 680 128" role="img" aria-label="Score by day: ${values.map(formatScore).join(', ')}">${grid.join('')}
    <path d="${linePath(values, scale)}" fill="none" stroke="${color.accent}" stroke-width="2.5" stroke-linecap="round"/>
    <text x="30" y="125">${trend[0]?.date}</text><text x="672" y="125" text-anchor="end">${trend.at(-1)?.date}</text></svg>`;
}

/** A branch's report as one self-contained page, to send or print. */
export function branchReport(card: Scorecard, findings: Findings): string {
  const { current, previous, footfall } = card;
  const figures = METRICS.map((metric) => {
    const value = valueOf(current, metric);
    const change = shownChange(value, valueOf(previous, metric));
    return row('td', [
      METRIC_NAMES[metric],
      formatValue(metric, value),
      metric === 'score' || value === null ? '' : countText(metric, card.tally[metric]),
      change === null ? NO_DATA : formatChange(change),
      formatValue(metric, targetOf(card.settings, metric)),
      formatValue(metric, card.medians[metric]),
    ]);
  });
  const steps = findings.items.map(
    ({ title, evidence }) => `<li>${element('b', title)}${element('small', evidence)}</li>`,
  );
  const beside = [
    `Visitors: ${formatAmount(footfall.visitors)}`,
    `Per rostered hour: ${formatAmount(footfall.perRosteredHour, 1)}`,
    `Training progress: ${formatShare(card.training)}`,
  ];
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    ${element('title', `${card.name}: branch report`)}<style>${STYLE}</style>
    ${element('h1', card.name)}${element('small', `Branch report, ${periodName(card.period)}`)}
    <p><span class="score">${formatScore(current.score)}</span> ${card.rank ? `Ranked ${card.rank} of ${card.ranked}` : ''}</p>
    ${card.change ? element('p', `${changeSentence(card.change)}, against ${periodName(card.previousPeriod)}.`) : ''}
    <table>${row('th', ['Measure', 'Value', 'Counts', 'Change', 'Target', 'Network median'])}${figures.join('')}</table>
    ${element('p', beside.join(' · '))}${trendPicture(card)}
    <h2>What to do next</h2>${steps.length > 0 ? `<ol>${steps.join('')}</ol>` : '<p>Nothing stands out.</p>'}
    ${element('small', `Findings cover ${periodName(findings.period)}.`)}</html>`;
}
