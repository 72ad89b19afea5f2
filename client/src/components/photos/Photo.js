import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useImageRetry } from '../../hooks/useImageRetry.js';
import { usePhotoSource } from '../../hooks/usePhotoSource.js';
import { useDiary } from '../../hooks/useSession.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { Icon } from '../common/Icon.js';

/**
 * A stored photo: this phone's own file, or else the server's copy in `size` (`thumbnail` or
 * `full`). `style` gives its dimensions. Without a `label` it is decorative.
 * @param {boolean} [props.isPrivate] Keeps it out of every cache.
 * @param {React.ReactNode} [props.placeholder] Lies under the photo, so it shows until that loads.
 * @param {React.ReactNode} [props.errorContent] Shown while the photo cannot be loaded.
 */
export function Photo(props) {
  const { photoKey, size = 'thumbnail', contentFit = 'cover', label = '', placeholder } = props;
  const styles = useStyles();
  const source = usePhotoSource(photoKey, size);
  const { retryCount, hasFailed, onError, onLoad } = useImageRetry(photoKey);
  // A professional has no diary, and keeps nothing of a client on disk.
  const isDiskCached = Boolean(useDiary() && source?.headers);
  const sharedCachePolicy = isDiskCached ? 'memory-disk' : 'memory';
  const errorContent = props.errorContent ?? (
    <Icon name="cloud-offline-outline" color="textMuted" />
  );

  return (
    <View style={[styles.frame, props.style]}>
      {placeholder ?? (hasFailed && errorContent)}
      {source && (
        <Image
          key={retryCount}
          source={source}
          cachePolicy={props.isPrivate ? 'none' : sharedCachePolicy}
          contentFit={contentFit}
          accessible={label !== ''}
          accessibilityLabel={label}
          draggable={false}
          onError={onError}
          onLoad={onLoad}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.tile,
  },
}));
