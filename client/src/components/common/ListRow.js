import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { AppText } from './AppText.js';
import { Fill } from './Fill.js';
import { Icon } from './Icon.js';
import { IconBadge } from './IconBadge.js';
import { Touchable } from './Touchable.js';

/**
 * A row with an `icon` or a `leading` element, a `title`, a `subtitle` and a `trailing` element.
 * With `onPress` it is a button, and `trailing` defaults to a chevron. Large text takes the width
 * of the icon, and wraps a wide `trailing` below itself.
 */
export function ListRow({ icon, accent, leading, title, subtitle, trailing, style, ...rowProps }) {
  const isLargeText = useIsLargeText();
  const isButton = Boolean(rowProps.onPress);
  const Container = isButton ? Touchable : View;
  const badge = !isLargeText && <IconBadge icon={icon} accent={accent} size={40} />;

  return (
    <Container style={[styles.row, isLargeText && styles.wrapping, style]} {...rowProps}>
      {icon ? badge : leading}
      <Fill style={isLargeText && styles.largeText}>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Fill>
      {trailing ?? (isButton && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.ms,
    paddingVertical: SPACING.xs,
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'center', rowGap: SPACING.xs },
  largeText: { minWidth: '55%' },
});
