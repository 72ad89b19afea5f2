import { RADIUS, SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useCelebration } from '../../hooks/useCelebration.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { FadeIn } from '../common/FadeIn.js';
import { IconButton } from '../common/IconButton.js';
import { ListRow } from '../common/ListRow.js';

/** Appears once for a date on which breakfast, lunch and dinner are all logged. */
export function CelebrationBanner() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isVisible, dismissCelebration } = useCelebration();
  useAnnouncement(isVisible && t('home.celebration.title'), { isSpokenOnMount: true });
  if (!isVisible) return null;
  return (
    <FadeIn role="alert" style={styles.banner}>
      <ListRow
        icon="sparkles"
        accent="orange"
        title={t('home.celebration.title')}
        subtitle={t('home.celebration.message')}
        trailing={
          <IconButton
            icon="close"
            size={20}
            label={t('common.close')}
            onPress={dismissCelebration}
          />
        }
      />
    </FadeIn>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  banner: {
    paddingLeft: SPACING.ms,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.orangeDecoration,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
