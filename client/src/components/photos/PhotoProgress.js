import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { ProgressBar } from '../common/ProgressBar.js';

/** A bar and the message `messageKey` for work on `totalCount` photos. */
export function PhotoProgress({ messageKey, progress: { completedCount, totalCount } }) {
  const { t } = useTranslation();
  const label = t(messageKey, { number: completedCount + 1, total: totalCount });
  return (
    <View style={styles.container}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <ProgressBar
        label={label}
        value={completedCount}
        max={totalCount}
        fraction={(completedCount + 0.5) / totalCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
