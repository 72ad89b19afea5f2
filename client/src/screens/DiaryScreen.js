import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../components/common/Button.js';
import { Fill } from '../components/common/Fill.js';
import { IconButton } from '../components/common/IconButton.js';
import { Row } from '../components/common/Row.js';
import { Screen } from '../components/common/Screen.js';
import { SearchField } from '../components/common/SearchField.js';
import { DiaryDateSelector } from '../components/diary/DiaryDateSelector.js';
import { DiarySearchResults } from '../components/diary/DiarySearchResults.js';
import { DiaryTimeline } from '../components/diary/DiaryTimeline.js';
import { RADIUS, SPACING } from '../constants/theme.js';
import { useDateUpToToday } from '../hooks/useDateUpToToday.js';
import { useIsWideLayout } from '../hooks/useIsWideLayout.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** The logged days from a chosen date backwards, or the meals that match a search. */
export function DiaryScreen() {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { t } = useTranslation();
  const [date, setDate] = useDateUpToToday();
  const [query, setQuery] = useState(null);
  const searchText = useDeferredValue(query?.trim());

  return (
    <Screen title={t('navigation.diary')} isTab isScrollable={false}>
      <View style={[styles.toolbar, isWide && styles.wideToolbar]}>
        {query === null ? (
          <DiaryDateSelector
            value={date}
            onChange={setDate}
            action={
              <IconButton
                icon="search"
                size={20}
                label={t('diary.search')}
                onPress={() => setQuery('')}
              />
            }
          />
        ) : (
          <Row gap="xs" style={styles.search}>
            <Fill>
              <SearchField
                autoFocus
                label={t('diary.search')}
                value={query}
                onChangeText={setQuery}
              />
            </Fill>
            <Button
              variant="plain"
              isCompact
              label={t('common.cancel')}
              onPress={() => setQuery(null)}
            />
          </Row>
        )}
      </View>
      {searchText ? (
        <DiarySearchResults query={searchText} />
      ) : (
        <DiaryTimeline key={date} date={date} />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  toolbar: {
    zIndex: 1,
    // Leaves each of the seven days 44 px on a 320 px screen.
    paddingHorizontal: 6,
    paddingBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS.xl,
    borderBottomRightRadius: RADIUS.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  wideToolbar: { marginHorizontal: SPACING.md, marginTop: SPACING.ms, borderRadius: RADIUS.xl },
  search: { paddingLeft: 10, paddingTop: SPACING.sm },
}));
