import { SPACING, THEMES } from '@tsugimeshi/client/src/constants/theme.js';
import { StyleSheet } from 'react-native';

const { colors } = THEMES.dark;

export const panelStyles = StyleSheet.create({
  panel: { gap: 2, padding: SPACING.ms, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { fontSize: 12, color: colors.textSecondary },
  fill: { flex: 1 },
  action: { padding: SPACING.sm, fontSize: 12, fontWeight: '700', color: colors.primary },
  strong: { fontWeight: '700', color: colors.text },
  code: { fontSize: 18, fontWeight: '700', color: colors.primary },
  tab: {
    position: 'absolute',
    left: 0,
    top: '40%',
    width: 14,
    paddingVertical: SPACING.xs,
    borderTopRightRadius: SPACING.xs,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.card,
  },
  tabText: { fontSize: 9, fontWeight: '700', textAlign: 'center', color: colors.text },
});
