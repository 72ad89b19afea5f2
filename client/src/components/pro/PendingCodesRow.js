import { formatLinkCode } from '@tsugimeshi/core';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useLinks } from '../../hooks/useLinks.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../common/ListRow.js';

const MAX_PREVIEW_COUNT = 2;

/** Summarizes the codes that no client has redeemed yet, if there are any. */
export function PendingCodesRow({ onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const codes = (useLinks().data?.pendingCodes ?? []).map(({ code }) => formatLinkCode(code));
  if (codes.length === 0) return null;
  const ellipsis = codes.length > MAX_PREVIEW_COUNT ? ' …' : '';
  return (
    <ListRow
      icon="hourglass"
      accent="orange"
      title={t('pro.pendingCodes', { count: codes.length })}
      subtitle={codes.slice(0, MAX_PREVIEW_COUNT).join(' · ') + ellipsis}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    paddingHorizontal: SPACING.ms,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.tile,
  },
}));
