import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';

import { Text } from '@/components';
import { useTheme } from '@/config/theme';
import { fontFamilies, typography } from '@/config/typography';
import { formatMoney } from '@/utils/money';

import { formatAxisLabel, roundUpAxisCents, type ChartBar } from './chartBars';

const PLOT_TOP = 8;
const PLOT_HEIGHT = 104;
const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 24;
const AXIS_WIDTH = 38;
const MAX_BAR_WIDTH = 26;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_GAP = 4;

interface RevenueChartProps {
  bars: ChartBar[];
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Bars are too narrow to be separate touch targets, so the whole plot is one slider. */
export function RevenueChart({ bars }: RevenueChartProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const selectedBar = bars.find((bar) => bar.label === selectedLabel) ?? bars.filter((bar) => bar.amountCents).pop();

  function selectBar(index: number) {
    setSelectedLabel(bars[Math.min(Math.max(index, 0), bars.length - 1)]?.label);
  }

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent) {
    selectBar(Math.floor((nativeEvent.locationX / (width - AXIS_WIDTH)) * bars.length));
  }

  function selectAdjacentBar({ nativeEvent }: AccessibilityActionEvent) {
    selectBar(bars.findIndex((bar) => bar === selectedBar) + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Text variant="caption" weight="bold" align="right">
        {selectedBar ? describeBar(selectedBar) : ' '}
      </Text>
      <View style={styles.plot}>
        {width > AXIS_WIDTH && <BarPlot bars={bars} selectedBar={selectedBar} width={width} />}
        <View
          accessible
          role="slider"
          aria-label={t('reports.revenue')}
          aria-valuetext={selectedBar && describeBar(selectedBar)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={selectAdjacentBar}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedBar}
          onResponderMove={selectTouchedBar}
          style={styles.touchArea}
        />
      </View>
    </View>
  );
}

function describeBar(bar: ChartBar): string {
  return `${bar.label} · ${formatMoney(bar.amountCents)}`;
}

function BarPlot({ bars, selectedBar, width }: RevenueChartProps & { selectedBar?: ChartBar; width: number }) {
  const { colors } = useTheme();
  const amounts = bars.map((bar) => bar.amountCents);
  const topCents = roundUpAxisCents(Math.max(0, ...amounts));
  // Refunds can exceed a day's sales.
  const bottomCents = Math.min(0, ...amounts);
  const getY = (cents: number) => PLOT_TOP + (PLOT_HEIGHT * (topCents - cents)) / (topCents - bottomCents);
  const columnWidth = (width - AXIS_WIDTH) / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.62);
  const labelWidth = Math.max(...bars.map((bar) => bar.label.length)) * LABEL_CHARACTER_WIDTH;
  const labelInterval = Math.ceil((labelWidth + LABEL_GAP) / columnWidth);
  const labelStyle = { fill: colors.muted, fontFamily: fontFamilies.body, fontSize: typography.caption.fontSize };

  return (
    <Svg width={width} height={CHART_HEIGHT} aria-hidden>
      {[0, topCents / 2, topCents].map((cents) => (
        <Fragment key={cents}>
          <Line x1={AXIS_WIDTH} x2={width} y1={getY(cents)} y2={getY(cents)} stroke={colors.border} />
          <SvgText x={0} y={getY(cents) + 4} {...labelStyle}>
            {formatAxisLabel(cents)}
          </SvgText>
        </Fragment>
      ))}
      {bars.map((bar, index) => {
        const centerX = AXIS_WIDTH + columnWidth * (index + 0.5);
        return (
          <Fragment key={bar.label}>
            <Rect
              x={centerX - barWidth / 2}
              y={getY(Math.max(0, bar.amountCents))}
              width={barWidth}
              height={Math.abs(getY(bar.amountCents) - getY(0))}
              rx={Math.min(5, barWidth / 3)}
              fill={colors.primaryText}
              fillOpacity={bar === selectedBar ? 1 : 0.3}
            />
            {index % labelInterval === 0 && centerX + labelWidth / 2 <= width && (
              <SvgText x={centerX} y={CHART_HEIGHT - 4} textAnchor="middle" {...labelStyle}>
                {bar.label}
              </SvgText>
            )}
          </Fragment>
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  touchArea: { position: 'absolute', top: 0, bottom: 0, left: AXIS_WIDTH, right: 0 },
});
