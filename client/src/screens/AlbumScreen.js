import { listMealPhotos } from '@tsugimeshi/core';
import { AlbumGrid } from '../components/album/AlbumGrid.js';
import { Button } from '../components/common/Button.js';
import { Card } from '../components/common/Card.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { IconButton } from '../components/common/IconButton.js';
import { LoadingState } from '../components/common/LoadingState.js';
import { Screen } from '../components/common/Screen.js';
import { useCurrentTarget } from '../hooks/useCurrentTarget.js';
import { usePagedRecords } from '../hooks/usePagedRecords.js';
import { useTranslation } from '../hooks/useTranslation.js';

const PAGING = { isPhotoQuery: true, pageSize: 24, buildRows: listMealPhotos };

/** The user's own meal photos by month. Dish photos and body photos are not part of it. */
export function AlbumScreen({ navigation }) {
  const { t } = useTranslation();
  const currentTarget = useCurrentTarget();
  const { rows: photos, isLoading, loadMore } = usePagedRecords('mealLog', PAGING);
  const handleAdd = () => navigation.navigate('AddPhotos', currentTarget);
  const handleSelect = (photo) =>
    navigation.navigate('PhotoViewer', {
      photos,
      initialIndex: photos.indexOf(photo),
      isAlbum: true,
    });

  if (photos.length === 0) {
    return (
      <Screen title={t('navigation.album')}>
        <Card>
          <EmptyState
            icon="images"
            title={t(isLoading ? 'album.searching' : 'album.empty.title')}
            message={t('album.empty.message')}
          >
            <Button icon="camera" label={t('photos.add')} onPress={handleAdd} />
          </EmptyState>
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('navigation.album')}
      action={<IconButton icon="camera-outline" label={t('photos.add')} onPress={handleAdd} />}
      isScrollable={false}
    >
      <AlbumGrid
        photos={photos}
        onSelect={handleSelect}
        onEndReached={loadMore}
        ListFooterComponent={isLoading ? <LoadingState /> : null}
      />
    </Screen>
  );
}
