import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';

/** "Remove photo", on the upper right corner of its parent. The padding makes it a 44 px target. */
export function PhotoRemoveButton({ icon = 'close', onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('photos.remove')} onPress={onPress} style={styles.button}>
      <View style={styles.circle}>
        <Icon name={icon} size={16} color="onMedia" />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { position: 'absolute', top: 0, right: 0, padding: SPACING.sm },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mediaScrim,
  },
}));
