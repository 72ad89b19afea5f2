import { Camera } from 'expo-camera';

/** `preparePhoto` compresses the picture again, so this quality stays high. */
const CAPTURE_QUALITY = 0.9;

export const camera = {
  /** Asks for camera access, if the system still allows asking. Resolves to whether it is granted. */
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  /** Resolves to `{uri, width, height}` of a temporary picture from the ready `cameraView`. */
  async takePhoto(cameraView) {
    const { uri, width, height } = await cameraView.takePictureAsync({ quality: CAPTURE_QUALITY });
    return { uri, width, height };
  },
};
