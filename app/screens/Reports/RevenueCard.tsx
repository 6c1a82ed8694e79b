import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReportOutput } from '@/api';
import { AmountDisplay, Badge, Card, Row, Text, Touchable } from '@/components';

import { buildChartBars } from './chartBars';
import { RevenueChart } from './RevenueChart';

export function RevenueCard({ report, onPress }: { report: ReportOutput; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Touchable onPress={onPress}>
        <Text variant="caption" color="muted">
          {t('reports.revenue')}
        </Text>
        <Row style={styles.amountLine}>
          <AmountDisplay cents={report.revenueCents} size={34} />
          {report.previousRevenueCents > 0 && <ChangeBadge report={report} />}
        </Row>
      </Touchable>
      <RevenueChart bars={buildChartBars(report)} />
    </Card>
  );
}

function ChangeBadge({ report }: { report: ReportOutput }) {
  const { t } = useTranslation();
  const changePct = (report.revenueCents / report.previousRevenueCents - 1) * 100;
  const change = `${changePct < 0 ? '↓' : '↑'} ${Math.abs(changePct).toFixed(1)}%`;
  const dayCount = report.dailyRevenue.length;
  const label =
    dayCount === 1 ? t('reports.changeFromDay', { change }) : t('reports.changeFromPeriod', { change, dayCount });
  return <Badge label={label} tone={changePct < 0 ? 'warning' : 'success'} />;
}

const styles = StyleSheet.create({
  amountLine: { flexWrap: 'wrap', rowGap: 0 },
});
