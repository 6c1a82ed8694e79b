import { useTranslation } from 'react-i18next';

import type { ReportOutput } from '@/api';
import { Button, Grid, MessageView, MetricTile, type DateRange } from '@/components';
import { useAppNavigation } from '@/navigation';

import { MethodShares } from './MethodShares';
import {
  buildDetailSections,
  buildKeyFigures,
  buildMemberSection,
  hasActivity,
  type ReportLink,
} from './reportSections';
import { RevenueCard } from './RevenueCard';
import { SummarySections } from './SummarySections';

export function ReportContent({ report, range }: { report: ReportOutput; range: DateRange }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openLink(link: ReportLink) {
    if ('orders' in link) {
      navigation.navigate('Orders', { ...range, ...link.orders });
    } else if (link.members === 'new') {
      navigation.navigate('MemberList', { joinedFrom: range.from, joinedTo: range.to });
    } else {
      navigation.navigate('MemberList', { filter: link.members });
    }
  }

  if (!hasActivity(report)) {
    const hasOutstandingMoney = report.outstandingDebtCents > 0 || report.outstandingBalanceCents > 0;
    return (
      <>
        <MessageView icon="chart-bar" title={t('reports.empty.title')}>
          <Button
            label={t('reports.empty.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Checkout' })}
          />
        </MessageView>
        {hasOutstandingMoney && <SummarySections sections={[buildMemberSection(report, t)]} onLinkPress={openLink} />}
      </>
    );
  }

  return (
    <>
      <RevenueCard report={report} onPress={() => openLink({ orders: {} })} />
      <Grid columnCount={3}>
        {buildKeyFigures(report, t).map(({ label, value, link }) => (
          <MetricTile key={label} label={label} value={value} onPress={link && (() => openLink(link))} />
        ))}
      </Grid>
      {report.revenueByMethod.length > 0 && (
        <MethodShares amounts={report.revenueByMethod} onMethodPress={(method) => openLink({ orders: { method } })} />
      )}
      <SummarySections sections={buildDetailSections(report, t)} onLinkPress={openLink} />
    </>
  );
}
