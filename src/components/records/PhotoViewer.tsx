import { clamp } from 'es-toolkit';
import { useRef, useState, type ComponentRef } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { MAP_COLORS, SPACING } from '../../theme';
import {
  AppText,
  Column,
  FooterButton,
  IconButton,
  ModalFrame,
  Row,
} from '../ui';

interface PhotoViewerProps {
  photos: readonly { id: string; uri: string | undefined }[];
  initialIndex: number;
  onDismiss(): void;
  onRemove?(photoId: string): void;
}

/** Fills the screen with one photo at a time. Swipe or use the arrows; iOS also zooms by pinching. */
export function PhotoViewer({
  photos,
  initialIndex,
  onDismiss,
  onRemove,
}: PhotoViewerProps) {
  const pagerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const title = `Photo ${index + 1} of ${photos.length}`;
  const currentPhoto = photos[index];

  function showPhoto(nextIndex: number) {
    setIndex(nextIndex);
    pagerRef.current?.scrollTo({
      x: nextIndex * pageSize.width,
      animated: false,
    });
  }

  return (
    <ModalFrame label={title} placement="bottom" isTall onDismiss={onDismiss}>
      <Row style={styles.header}>
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        </Column>
        <IconButton icon="close" label="Close" onPress={onDismiss} />
      </Row>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
      >
        <ScrollView
          key={pageSize.width}
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          style={StyleSheet.absoluteFill}
          onContentSizeChange={() => showPhoto(index)}
          onScroll={({ nativeEvent: { contentOffset } }) =>
            setIndex(
              clamp(
                Math.round(contentOffset.x / pageSize.width) || 0,
                0,
                photos.length - 1,
              ),
            )
          }
        >
          {photos.map(({ id, uri }, photoIndex) => (
            <ScrollView
              key={id}
              maximumZoomScale={4}
              style={pageSize}
              contentContainerStyle={styles.page}
            >
              {uri ? (
                Math.abs(photoIndex - index) <= 1 && (
                  <Image
                    aria-label={`Photo ${photoIndex + 1}`}
                    source={{ uri }}
                    resizeMode="contain"
                    style={pageSize}
                  />
                )
              ) : (
                <AppText align="center" style={styles.missingText}>
                  This photo is not on this device yet.
                </AppText>
              )}
            </ScrollView>
          ))}
        </ScrollView>
      </View>
      <Row justify="space-between" style={styles.footer}>
        <IconButton
          variant="outlined"
          size="large"
          icon="chevron-left"
          label="Previous photo"
          disabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        {onRemove && currentPhoto && (
          <FooterButton
            variant="outlined"
            tone="danger"
            label="Remove photo"
            onPress={() => {
              onDismiss();
              onRemove(currentPhoto.id);
            }}
          />
        )}
        <IconButton
          variant="outlined"
          size="large"
          icon="chevron-right"
          label="Next photo"
          disabled={index >= photos.length - 1}
          onPress={() => showPhoto(index + 1)}
        />
      </Row>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.sm, paddingLeft: SPACING.md },
  stage: { flex: 1, backgroundColor: MAP_COLORS.darkCasing },
  page: { flexGrow: 1, justifyContent: 'center' },
  missingText: { color: MAP_COLORS.lightCasing },
  footer: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.gap },
});
