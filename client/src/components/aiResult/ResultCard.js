import { isEntryUnresolved } from '@tsugimeshi/core';
import { useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Fill } from '../common/Fill.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { ListRow } from '../common/ListRow.js';
import { RemoveButton } from '../common/RemoveButton.js';
import { Row } from '../common/Row.js';
import { ItemEditorSheet } from '../meal/ItemEditorSheet.js';
import { ItemRow } from '../meal/ItemRow.js';
import { AlternativeList } from './AlternativeList.js';
import { ResolveButtons } from './ResolveButtons.js';

/**
 * One `entry` of a result for the meal at `target`. `onReplace` receives the items that replace its
 * item, and `onSwap` an alternative. With `isCollapsible`, an exact match starts without them.
 */
export function ResultCard({ entry, target, isCollapsible, onReplace, onSwap, onRemove }) {
  const { item, alternatives, reading: { match, nearestName, portion } = {} } = entry;
  const styles = useStyles();
  const { t, formatKcal } = useTranslation();
  const { openSheet } = useOverlay();
  const [isExpanded, setIsExpanded] = useState(!isCollapsible || match !== 'exact');
  const isUnresolved = isEntryUnresolved(entry);
  const portionProps = portion &&
    portion.unit !== 'serving' && {
      subtitle: `${t(`aiResult.portion.${portion.unit}`, portion)} · ${formatKcal(item.kcal)}`,
    };

  return (
    <View
      role="group"
      aria-label={item.name}
      style={[styles.card, isUnresolved && styles.unresolved]}
    >
      <Row style={styles.summary}>
        <Fill>
          {isUnresolved ? (
            <ListRow
              icon="help"
              accent="orange"
              title={item.name}
              subtitle={t('aiResult.unresolved')}
            />
          ) : (
            <ItemRow
              item={item}
              pictureSize={56}
              trailing={
                isExpanded && <Icon name="create-outline" size={20} color="textSecondary" />
              }
              onPress={() =>
                openSheet(ItemEditorSheet, { item, onSave: (saved) => onReplace([saved]) })
              }
              {...portionProps}
            />
          )}
        </Fill>
        {!isExpanded && (
          <IconButton
            icon="chevron-down"
            size={20}
            color="textSecondary"
            label={t('aiResult.alternatives')}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <RemoveButton name={item.name} onPress={onRemove} />
      </Row>
      {(match === 'nearest' || match === 'ingredients') && (
        <AppText variant="caption" color="blue">
          {t(`aiResult.match.${match}`, { name: nearestName })}
        </AppText>
      )}
      {isUnresolved && <ResolveButtons name={item.name} target={target} onResolve={onReplace} />}
      {isExpanded && alternatives.length > 0 && (
        <AlternativeList items={alternatives} onSelect={onSwap} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: 6,
    paddingHorizontal: SPACING.ms,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: colors.divider,
    borderRadius: RADIUS.lg,
  },
  unresolved: { borderColor: colors.orangeDecoration },
  summary: { gap: 0, marginRight: -SPACING.sm },
}));
