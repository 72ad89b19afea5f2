import { getMonth, groupBy } from '@tsugimeshi/core';
import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../components/common/EmptyState.js';
import { IconButton } from '../components/common/IconButton.js';
import { LoadingState } from '../components/common/LoadingState.js';
import { RecyclerList } from '../components/common/RecyclerList.js';
import { Screen } from '../components/common/Screen.js';
import { SectionHeader } from '../components/common/SectionHeader.js';
import { WeightLogRow } from '../components/progress/WeightLogRow.js';
import { WeightSheet } from '../components/progress/WeightSheet.js';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useListEndPadding } from '../hooks/useListEndPadding.js';
import { useOverlay } from '../hooks/useRuntime.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { useWeightLogs } from '../hooks/useWeightLogs.js';

const MONTHS_PER_PAGE = 12;

/** Every weigh-in by month, newest first. Earlier months load as the list scrolls. */
export function WeightHistoryScreen() {
  const styles = useStyles();
  const { t, formatDate } = useTranslation();
  const { openSheet } = useOverlay();
  const endPadding = useListEndPadding();
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const { weightLogs, isLoading } = useWeightLogs(monthCount);
  const logsByMonth = groupBy(weightLogs, (log) => getMonth(log.date));
  const entries = [...logsByMonth].flatMap(([month, logs]) => [
    { key: month, title: formatDate(logs[0].date, 'yearMonth') },
    ...logs.map((log) => ({
      key: log.id,
      log,
      isFirst: log === logs[0],
      isLast: log === logs.at(-1),
    })),
  ]);

  const renderEntry = ({ item: { title, log, isFirst, isLast } }) =>
    log ? (
      <WeightLogRow
        log={log}
        style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
      />
    ) : (
      <View style={styles.header}>
        <SectionHeader title={title} />
      </View>
    );

  return (
    <Screen
      title={t('progress.weighIns')}
      isScrollable={false}
      action={
        <IconButton
          icon="add"
          color="primary"
          label={t('progress.logWeight')}
          onPress={() => openSheet(WeightSheet)}
        />
      }
    >
      <RecyclerList
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => (entry.log ? 'log' : 'header')}
        renderItem={renderEntry}
        onEndReached={() => setMonthCount(logsByMonth.size + MONTHS_PER_PAGE)}
        contentContainerStyle={[styles.content, endPadding]}
        ListEmptyComponent={
          isLoading ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon="scale"
              title={t('progress.empty')}
              message={t('progress.emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { paddingHorizontal: SPACING.md },
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingLeft: SPACING.xs },
  row: { paddingHorizontal: SPACING.md, backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  lastRow: { borderBottomLeftRadius: RADIUS.xl, borderBottomRightRadius: RADIUS.xl },
}));
