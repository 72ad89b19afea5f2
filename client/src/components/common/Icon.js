import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { getGraphicColor } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';

/** A decorative Ionicons glyph; `color` is a key of the theme's colours. */
export const Icon = memo(function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={getGraphicColor(colors, color)} aria-hidden />;
});
