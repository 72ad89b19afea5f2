import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import { Fill } from './Fill.js';
import { Icon } from './Icon.js';
import { LiveText } from './LiveText.js';
import { Row } from './Row.js';

/** A tinted message that screen readers announce. `children` are its actions. */
export function Notice(props) {
  const {
    message,
    icon = 'information-circle',
    accent = 'orange',
    numberOfLines,
    children,
  } = props;
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${accent}Tint`] }]}>
      <Row>
        <Icon name={icon} size={20} color={accent} />
        <Fill>
          <LiveText isAlert variant="caption" numberOfLines={numberOfLines}>
            {message}
          </LiveText>
        </Fill>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, padding: SPACING.ms, borderRadius: RADIUS.md },
});
