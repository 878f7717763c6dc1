import { LIMITS } from '@swathline/domain';
import { useState } from 'react';
import { Image } from 'react-native';
import { createThemedStyles, RADIUS } from '../../theme';
import type { PhotoSource } from '../../usecases/importPhoto';
import { PhotoViewer } from '../records/PhotoViewer';
import { Icon, PressableSurface, Row } from '../ui';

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

/** Thumbnails that open in the photo viewer. */
export function PhotoGrid({
  photos,
  isAdding,
  onAdd,
  onRemove,
}: PhotoGridProps) {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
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
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onDismiss={() => setOpenIndex(null)}
          onRemove={onRemove}
        />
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
}));
