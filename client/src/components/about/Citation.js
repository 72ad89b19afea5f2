import { Linking } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useErrorToast } from '../../hooks/useErrorToast.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { AppText } from '../common/AppText.js';
import { Fill } from '../common/Fill.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';

/** A source's attribution `text`, which opens its publisher's `url`. */
export function Citation({ text, url }) {
  const styles = useStyles();
  const showError = useErrorToast();
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(url).catch(showError)}
      style={styles.citation}
    >
      <Fill>
        <AppText variant="caption">{text}</AppText>
      </Fill>
      <Icon name="open-outline" size={18} color="primary" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  citation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.ms,
    borderRadius: RADIUS.md,
    backgroundColor: colors.tile,
  },
}));
