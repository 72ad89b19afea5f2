import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme.js';
import { useDialogFocus } from '../../hooks/useDialogFocus.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useSheet } from '../../hooks/useSheet.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Fill } from '../common/Fill.js';
import { IconButton } from '../common/IconButton.js';
import { Row } from '../common/Row.js';

/** With large text a footer scrolls beyond this share of the height, so that the body stays usable. */
const MAX_FOOTER_HEIGHT_RATIO = 0.5;

/**
 * The frame of a sheet's content: `title`, `subtitle`, Close button, scrolling body and a fixed
 * `footer`. With `isFullHeight`, `children` fill the sheet and bring their own list.
 */
export function SheetLayout({ title, subtitle, footer, isFullHeight, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { maxHeight, requestClose } = useSheet();
  const insets = useSafeAreaInsets();
  const titleRef = useDialogFocus();
  const isFooterScrollable = useIsLargeText() && Boolean(footer);
  const footerContent = Boolean(footer) && <View style={styles.footer}>{footer}</View>;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      // A flattened view would not receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={requestClose}
      style={[{ maxHeight, paddingBottom: insets.bottom }, isFullHeight && { height: maxHeight }]}
    >
      <Row style={styles.header}>
        <Fill>
          <AppText ref={titleRef} role="heading" variant="heading" numberOfLines={3}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
          )}
        </Fill>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.close')}
          onPress={requestClose}
        />
      </Row>
      {isFullHeight ? (
        <Fill style={styles.body}>{children}</Fill>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, styles.scrollContent]}
        >
          {children}
        </ScrollView>
      )}
      {isFooterScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.footerScroller, { maxHeight: maxHeight * MAX_FOOTER_HEIGHT_RATIO }]}
        >
          {footerContent}
        </ScrollView>
      ) : (
        footerContent
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { paddingLeft: SPACING.md, paddingRight: SPACING.sm, paddingBottom: SPACING.sm },
  subtitle: { marginBottom: SPACING.xs },
  body: { gap: SPACING.ms, paddingHorizontal: SPACING.md },
  scrollContent: { paddingBottom: SPACING.md },
  footerScroller: { flexGrow: 0, flexShrink: 0 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.ms,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
