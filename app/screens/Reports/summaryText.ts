import type { ReportRow, ReportSection } from './reportSections';

export interface Summary {
  title: string;
  subtitle: string;
  sections: ReportSection[];
}

function formatRow({ label, value, detail }: ReportRow): string {
  return detail ? `${label}: ${value} (${detail})` : `${label}: ${value}`;
}

function formatSection({ title, rows }: ReportSection): string {
  return [...(title ? [`[${title}]`] : []), ...rows.map(formatRow)].join('\n');
}

export function formatSummaryText(storeName: string, { title, subtitle, sections }: Summary): string {
  return [`${storeName} ${title}\n${subtitle}`, ...sections.map(formatSection)].join('\n\n');
}
