import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { AppText } from './AppText.js';
import { Fill } from './Fill.js';
import { Row } from './Row.js';

/** A second-level heading with an optional `trailing` element. */
export function SectionHeader({ title, trailing }) {
  const isLargeText = useIsLargeText();
  return (
    <Row isWrapping={isLargeText}>
      <Fill style={isLargeText && styles.largeTitle}>
        <AppText role="heading" aria-level={2} variant="section">
          {title}
        </AppText>
      </Fill>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ largeTitle: { minWidth: '70%' } });
