import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../hooks/useTheme.js';

/** A decorative Ionicons glyph; `color` is a key of the theme's colours. */
export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
