import { buildWeightGraph, GRAPH_PERIODS } from '@tsugimeshi/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useWeightFormat } from '../../hooks/useWeightFormat.js';
import { Card } from '../common/Card.js';
import { EmptyState } from '../common/EmptyState.js';
import { LoadingState } from '../common/LoadingState.js';
import { SegmentedControl } from '../common/SegmentedControl.js';
import { GraphLegend } from './GraphLegend.js';
import { WeightGraph } from './WeightGraph.js';
import { PLOT_HEIGHT_PX } from './WeightPlot.js';

/**
 * The weight graph with its choice of period. It reads no diary: it takes the options of
 * `buildWeightGraph`, plus `isLoading` and `onPeriodChange(period)`. `weightLogs` (`{date, kg}`)
 * must reach back to `getGraphQueryStart(period, today)`.
 */
export function WeightGraphCard(props) {
  const { weightLogs, period, today, isLoading, onPeriodChange } = props;
  const { startWeightKg, targetWeightKg, units, hideWeight } = props;
  const { t, formatDate, formatNumber } = useTranslation();
  const { unit, formatSigned, formatWeight } = useWeightFormat(props);
  const graph = useMemo(() => {
    const profileFields = { startWeightKg, targetWeightKg, units, hideWeight };
    return isLoading ? null : buildWeightGraph({ weightLogs, period, today, ...profileFields });
  }, [isLoading, weightLogs, period, today, startWeightKg, targetWeightKg, units, hideWeight]);

  const describeLog = ({ date, kg }) => `${formatWeight(kg)} (${formatDate(date, 'full')})`;

  function renderContent() {
    if (isLoading) return <LoadingState />;
    if (!graph) {
      return (
        <EmptyState
          icon="analytics"
          title={t('progress.emptyPeriod')}
          message={t('progress.emptyPeriodHint')}
        />
      );
    }
    return (
      <>
        <WeightGraph
          graph={graph}
          formatTick={hideWeight ? formatSigned : formatNumber}
          description={t('progress.graphDescription', {
            count: graph.logs.length,
            first: describeLog(graph.logs[0]),
            latest: describeLog(graph.logs.at(-1)),
          })}
        />
        <GraphLegend targetText={targetWeightKg && formatWeight(targetWeightKg)} />
      </>
    );
  }

  return (
    <Card title={t(hideWeight ? 'progress.changeGraph' : 'progress.weightGraph', { unit })}>
      <SegmentedControl
        label={t('progress.period')}
        options={GRAPH_PERIODS.map((value) => ({ value, label: t(`progress.period.${value}`) }))}
        value={period}
        onChange={onPeriodChange}
      />
      <View style={styles.content}>{renderContent()}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: PLOT_HEIGHT_PX + SPACING.xxl, justifyContent: 'center', gap: SPACING.ms },
});
