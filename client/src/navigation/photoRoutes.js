import { AddPhotosScreen } from '../screens/AddPhotosScreen.js';
import { AlbumScreen } from '../screens/AlbumScreen.js';
import { BodyPhotosScreen } from '../screens/BodyPhotosScreen.js';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen.js';

export const PHOTO_ROUTES = {
  AddPhotos: () => AddPhotosScreen,
  Album: () => AlbumScreen,
  PhotoViewer: () => PhotoViewerScreen,
  BodyPhotos: () => BodyPhotosScreen,
};
