import { StyleSheet } from 'react-native';
import { RADIUS, SIZES } from '../../constants/theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** An icon-only button; `label` is its accessible name. */
export function IconButton({ icon, label, color, size = 24, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
