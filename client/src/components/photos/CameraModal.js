import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useServices } from '../../hooks/useRuntime.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../common/IconButton.js';
import { Notice } from '../common/Notice.js';
import { Row } from '../common/Row.js';
import { Touchable } from '../common/Touchable.js';

const SHUTTER_SIZE_PX = 76;

/**
 * The full-screen camera. It is a modal, not a route, so that it also opens above a sheet.
 * `onTake` receives the result of `camera.takePhoto`.
 */
export function CameraModal({ onTake, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { camera } = useServices();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const cameraRef = useRef(null);
  const [facing, setFacing] = useState('back');
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const handleShutter = () =>
    camera.takePhoto(cameraRef.current).then(onTake, () => setHasFailed(true));

  return (
    <Modal
      aria-label={t('photos.camera.title')}
      animationType={isMotionReduced ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.viewfinder}>
          <CameraView
            ref={cameraRef}
            facing={facing}
            onCameraReady={() => setIsReady(true)}
            onMountError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
          {hasFailed && <Notice message={t('photos.camera.failed')} />}
        </View>
        <Row style={styles.controls}>
          <IconButton
            icon="close"
            size={28}
            color="onMedia"
            label={t('common.cancel')}
            onPress={onClose}
          />
          <Touchable
            aria-label={t('photos.camera.shutter')}
            isDisabled={!isReady}
            onPress={handleShutter}
            style={styles.shutter}
          >
            <View style={styles.shutterDisc} />
          </Touchable>
          <IconButton
            icon="camera-reverse-outline"
            size={28}
            color="onMedia"
            label={t('photos.camera.flip')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </Row>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  viewfinder: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: SPACING.md,
    borderRadius: RADIUS.xl,
  },
  controls: { justifyContent: 'space-evenly', paddingVertical: SPACING.lg },
  shutter: {
    width: SHUTTER_SIZE_PX,
    height: SHUTTER_SIZE_PX,
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: colors.onMedia,
    borderRadius: RADIUS.pill,
  },
  shutterDisc: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.onMedia },
}));
