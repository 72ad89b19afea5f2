import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { TopBar } from '../navigation/TopBar.js';
import { Background } from './Background.js';
import { FadeIn } from './FadeIn.js';
import { Fill } from './Fill.js';

/**
 * The frame of a screen: background, top bar, content and a fixed `footer`, clear of the safe areas
 * and the keyboard.
 * @param {string} [props.title] Shows the top bar; `action` is an element at its right end.
 * @param {React.ReactNode} [props.header] Replaces the top bar.
 * @param {boolean} [props.isTab] A tab's screen has the menu button and ends at the tab bar.
 * @param {boolean} [props.isScrollable] With false, `children` fill the screen without padding,
 *   for a screen that has its own list; see `useListEndPadding`.
 * @param {boolean} [props.isCentered] Centres short content vertically.
 * @param {boolean} [props.isWide] Lifts the limit on the content's width.
 */
export function Screen(props) {
  const { title, action, header, footer, isTab, isScrollable = true, isCentered, isWide } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = { paddingBottom: isTab ? 0 : insets.bottom };
  const columnStyle = !isWide && styles.column;

  return (
    <Fill>
      <Background />
      {title ? (
        <TopBar title={title} action={action} isTab={isTab} />
      ) : (
        <View style={[columnStyle, { paddingTop: insets.top }]}>{header}</View>
      )}
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[isCentered && styles.centered, !footer && bottomInset]}
          >
            <FadeIn style={[columnStyle, styles.content]}>{props.children}</FadeIn>
          </ScrollView>
        ) : (
          <FadeIn style={[columnStyle, styles.fill]}>{props.children}</FadeIn>
        )}
        {Boolean(footer) && (
          <View style={[styles.footer, bottomInset]}>
            <View style={[columnStyle, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </Fill>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: { gap: SPACING.ms, padding: SPACING.md, paddingTop: SPACING.ms },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.bar },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.ms },
}));
