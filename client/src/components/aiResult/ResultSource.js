import { Image } from 'expo-image';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Row.js';
import { Photo } from '../photos/Photo.js';

/** What a result was read from: a `text`, or `photos` that each have a `uri` or a `photoKey`. */
export function ResultSource({ text, photos }) {
  const styles = useStyles();
  if (text) {
    return (
      <View style={styles.quotation}>
        <AppText numberOfLines={4}>{text}</AppText>
      </View>
    );
  }
  if (!photos) return null;
  return (
    <Row gap="xs" style={styles.photos}>
      {photos.map(({ uri, photoKey }) =>
        photoKey ? (
          <Photo key={photoKey} photoKey={photoKey} style={styles.photo} />
        ) : (
          <Image
            key={uri}
            source={uri}
            cachePolicy="none"
            accessibilityLabel=""
            style={styles.photo}
          />
        ),
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  quotation: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
    backgroundColor: colors.blueTint,
  },
  photos: { overflow: 'hidden', borderRadius: RADIUS.lg },
  photo: { flex: 1, height: 132 },
}));
