import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { spacing, typography, type ColorName } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { formatWithYear } from '@/lib/format/dates';
import { computePointSpacings, describeTrend } from '@/lib/ratingChart';
import { MAX_RATING, MIN_RATING } from '@domain/fields';
import type { RatingPoint } from '@domain/horseReports';
import { AxisLabels } from './AxisLabels';

interface RatingChartProps {
  label: string;
  /** At least two, oldest first. */
  points: RatingPoint[];
  color: ColorName;
}

const PLOT_HEIGHT = 126;
const Y_AXIS_WIDTH = 24;
const EDGE_INSET = 8;
const MAX_MARKED_POINT_COUNT = 31;
export const RATING_CHART_HEIGHT = 168;

export const RatingChart = memo(function RatingChart({
  label,
  points,
  color,
}: RatingChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const plotWidth = width - Y_AXIS_WIDTH;
  const spacings = computePointSpacings(points, plotWidth - 2 * EDGE_INSET);
  const endDates = [...points.slice(0, 1), ...points.slice(-1)].map(({ date }) =>
    formatWithYear(date),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${describeTrend(points)}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <LineChart
            data={points.map(({ rating }, index) => ({ value: rating, spacing: spacings[index] }))}
            width={plotWidth}
            height={PLOT_HEIGHT}
            initialSpacing={EDGE_INSET}
            endSpacing={EDGE_INSET}
            disableScroll
            yAxisOffset={MIN_RATING}
            maxValue={MAX_RATING - MIN_RATING}
            noOfSections={3}
            showFractionalValues={false}
            yAxisLabelWidth={Y_AXIS_WIDTH}
            yAxisThickness={0}
            yAxisTextStyle={[typography.caption, { color: colors.muted }]}
            xAxisColor={colors.border}
            rulesColor={colors.border}
            rulesType="solid"
            color={colors[color]}
            thickness={2.5}
            dataPointsColor={colors[color]}
            dataPointsRadius={4}
            hideDataPoints={points.length > MAX_MARKED_POINT_COUNT}
          />
        )}
      </View>
      {/* The library's own x labels ignore the spacing of each point. */}
      <View style={styles.dateAxis}>
        <AxisLabels labels={endDates} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { height: RATING_CHART_HEIGHT },
  plot: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  dateAxis: { paddingLeft: Y_AXIS_WIDTH, paddingTop: spacing.xs },
});
