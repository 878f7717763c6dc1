import { LIMITS } from '@swathline/domain';
import { useState } from 'react';
import { Image } from 'react-native';
import { createThemedStyles, RADIUS } from '../../theme';
import type { PhotoSource } from '../../usecases/importPhoto';
import { FooterButton, Icon, PressableSurface, Row, Sheet } from '../ui';

const ADD_BUTTONS = [
  { source: 'camera', icon: 'camera-outline', label: 'Take a photo' },
  { source: 'library', icon: 'image-outline', label: 'Choose photos' },
] as const;

const TILE_SIZE = 74;

export interface PhotoGridProps {
  /** `uri` is undefined while a photo loads, or when it is not on this device. */
  photos: readonly { id: string; uri: string | undefined }[];
  isAdding?: boolean;
  /** Without the two handlers the grid is read-only. */
  onAdd?(source: PhotoSource): void;
  onRemove?(photoId: string): void;
}

/** Thumbnails that open in a sheet. */
export function PhotoGrid({
  photos,
  isAdding,
  onAdd,
  onRemove,
}: PhotoGridProps) {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState(-1);
  const openPhoto = photos[openIndex];
  const closePhoto = () => setOpenIndex(-1);
  return (
    <Row canWrap>
      {photos.map(({ id, uri }, index) => (
        <PressableSurface
          key={id}
          aria-label={`Photo ${index + 1}`}
          onPress={() => setOpenIndex(index)}
          style={[styles.tile, styles.photoTile]}
        >
          {uri ? (
            <Image source={{ uri }} resizeMethod="resize" style={styles.tile} />
          ) : (
            <Icon name="image-outline" size={28} color="muted" />
          )}
        </PressableSurface>
      ))}
      {onAdd &&
        photos.length < LIMITS.recordPhotos &&
        ADD_BUTTONS.map(({ source, icon, label }) => (
          <PressableSurface
            key={source}
            aria-label={label}
            disabled={isAdding}
            onPress={() => onAdd(source)}
            style={[styles.tile, styles.addTile]}
          >
            <Icon
              name={icon}
              size={28}
              color={isAdding ? 'muted' : 'primary'}
            />
          </PressableSurface>
        ))}
      {openPhoto && (
        <Sheet
          title={`Photo ${openIndex + 1} of ${photos.length}`}
          onDismiss={closePhoto}
          footer={
            onRemove && (
              <FooterButton
                variant="outlined"
                tone="danger"
                icon="trash-can-outline"
                label="Remove photo"
                onPress={() => {
                  closePhoto();
                  onRemove(openPhoto.id);
                }}
              />
            )
          }
        >
          <Image
            source={{ uri: openPhoto.uri }}
            resizeMode="contain"
            style={[styles.fullPhoto, styles.photoTile]}
          />
        </Sheet>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
  photoTile: { backgroundColor: colors.inset },
  addTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  fullPhoto: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.card },
}));
