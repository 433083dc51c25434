import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { Tappable } from '@/components/ui/Tappable';
import type { Photo } from '@/domain/types';
import { useAppDispatch } from '@/redux/hooks';
import { removePhoto } from '@/redux/photoThunks';
import { colours, radii, sizes, space } from '@/theme';
import { confirm } from '@/utils/prompts';

interface Props {
  photos: readonly Photo[];
  /** Puts a remove button on each tile. The enlarged photo always has one. */
  removable?: boolean;
  renderFooter?: (photo: Photo) => ReactNode;
  /** Further buttons under the enlarged photo. */
  renderActions?: (photo: Photo, close: () => void) => ReactNode;
}

/** Numbered thumbnails that enlarge when tapped. It keeps the newest in view. */
export function PhotoStrip({ photos, removable, renderFooter, renderActions }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const strip = useRef<ScrollView>(null);
  const shownWidth = useRef(0);
  const [enlargedId, setEnlargedId] = useState<string>();
  const enlarged = photos.find((photo) => photo.id === enlargedId);
  const close = () => setEnlargedId(undefined);
  const numbered = (photo: Photo) => ({ number: photos.indexOf(photo) + 1 });

  function followGrowth(width: number) {
    if (width > shownWidth.current) strip.current?.scrollToEnd();
    shownWidth.current = width;
  }

  async function remove(photo: Photo) {
    const agreed = await confirm({
      title: t('capture.removeTitle', numbered(photo)),
      message: t('capture.removeMessage'),
      label: t('capture.remove'),
      danger: true,
    });
    if (agreed) await dispatch(removePhoto(photo));
  }

  const removeButton = (photo: Photo) => (
    <Tappable aria-label={t('capture.removeNumbered', numbered(photo))} onPress={() => remove(photo)}>
      <View style={styles.cross}>
        <Icon name="close" colour="ink" size={sizes.smallIcon} />
      </View>
    </Tappable>
  );

  return (
    <>
      <ScrollView
        ref={strip}
        horizontal
        onContentSizeChange={followGrowth}
        contentContainerStyle={styles.strip}
      >
        {photos.map((photo) => (
          <View key={photo.id} style={styles.item}>
            <PhotoTile
              path={photo.filePath}
              caption={t('common.photo', numbered(photo))}
              onPress={() => setEnlargedId(photo.id)}
              corner={removable && removeButton(photo)}
            />
            {renderFooter?.(photo)}
          </View>
        ))}
      </ScrollView>
      {enlarged && (
        <PhotoViewer
          path={enlarged.filePath}
          title={t('common.photo', numbered(enlarged))}
          onClose={close}
          actions={
            <>
              <Button
                variant="dangerTile"
                layout="icon"
                icon="delete-outline"
                label={t('capture.removeNumbered', numbered(enlarged))}
                onPress={() => remove(enlarged)}
              />
              {renderActions?.(enlarged, close)}
            </>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.m, padding: space.xs },
  item: { width: sizes.photoWidth, gap: space.xs },
  cross: {
    alignSelf: 'flex-end',
    margin: space.xs,
    padding: space.xs,
    borderRadius: radii.round,
    backgroundColor: colours.floating,
  },
});
