import { groupBy, MAX_IMAGE_PIXELS } from '@tsugimeshi/core';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useServices } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Grid } from '../common/Grid.js';
import { Notice } from '../common/Notice.js';
import { Row } from '../common/Row.js';
import { Tile } from '../common/Tile.js';
import { CameraModal } from './CameraModal.js';
import { PhotoProgress } from './PhotoProgress.js';

const MAX_MEGAPIXELS = MAX_IMAGE_PIXELS / 1_000_000;

/**
 * The camera and library buttons of a `capture` from `usePhotoCapture`, with its progress, its
 * errors and the camera itself. They are large tiles unless `isCompact`.
 */
export function PhotoCaptureControls({ capture, isCompact }) {
  const { maxCount, progress, deniedSource, failureCodes = [] } = capture;
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const isDisabled = Boolean(progress) || maxCount === 0;
  const sources = [
    { icon: 'camera', accent: 'blue', label: t('photos.take'), onPress: capture.openCamera },
    { icon: 'images', accent: 'orange', label: t('photos.choose'), onPress: capture.openLibrary },
  ];

  return (
    <View style={styles.container}>
      {isCompact ? (
        <Row isWrapping>
          {sources.map(({ accent, ...source }) => (
            <Button
              key={source.icon}
              variant="tonal"
              isCompact
              isDisabled={isDisabled}
              style={styles.button}
              {...source}
            />
          ))}
        </Row>
      ) : (
        <Grid columnCount={2}>
          {sources.map(({ label, ...source }) => (
            <Tile key={source.icon} title={label} isDisabled={isDisabled} {...source} />
          ))}
        </Grid>
      )}
      {progress && <PhotoProgress messageKey="photos.preparing" progress={progress} />}
      {deniedSource && (
        <Notice message={t(`photos.denied.${deniedSource}`)}>
          <Button
            variant="secondary"
            isCompact
            label={t('photos.openSettings')}
            onPress={openSystemSettings}
          />
        </Notice>
      )}
      {Array.from(
        groupBy(failureCodes, (code) => code),
        ([code, { length: count }]) => (
          <Notice
            key={code}
            message={t(`photos.skipped.${code}`, { count, megapixels: MAX_MEGAPIXELS })}
          />
        ),
      )}
      {capture.isCameraOpen && (
        <CameraModal
          onTake={(source) => capture.acceptSources([source])}
          onClose={capture.closeCamera}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.ms }, button: { flexGrow: 1 } });
