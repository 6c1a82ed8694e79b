import { Fragment } from 'react';

import { ListGroup, ListRow, SectionHeader } from '@/components';

import type { ReportLink, ReportSection } from './reportSections';

interface SummarySectionsProps {
  sections: ReportSection[];
  onLinkPress?: (link: ReportLink) => void;
}

export function SummarySections({ sections, onLinkPress }: SummarySectionsProps) {
  return sections.map(({ title, hint, rows }, sectionIndex) => (
    <Fragment key={sectionIndex}>
      {!!title && <SectionHeader title={title} detail={hint} />}
      <ListGroup>
        {rows.map(({ label, value, detail, link }, rowIndex) => (
          <ListRow
            key={rowIndex}
            title={label}
            subtitle={detail}
            value={value}
            onPress={link && onLinkPress && (() => onLinkPress(link))}
          />
        ))}
      </ListGroup>
    </Fragment>
  ));
}
