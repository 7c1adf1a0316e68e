import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '../components';
import { fixedColors, spacing } from '../design';
import { type Size, useAndroidBackButton, useLayoutSize } from '../hooks';
import type { SyncState } from '../sync';

export interface DisplayedPhoto {
  id: string;
  /** Null while the photo cannot be loaded on the current connection. */
  uri: string | null;
  thumbnailUri?: string | null;
  caption?: string;
  syncState?: SyncState;
}

interface PhotoViewerProps {
  photos: DisplayedPhoto[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos: swipe to page, pinch to zoom. */
export function PhotoViewer(props: PhotoViewerProps): ReactNode {
  return (
    <Portal>
      <PhotoPager {...props} />
    </Portal>
  );
}

function PhotoPager({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<DisplayedPhoto>>(null);
  const [size, handleLayout] = useLayoutSize();
  const [index, setIndex] = useState(initialIndex);
  useAndroidBackButton(onClose);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Photos"
      style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar style="light" />
      <View style={styles.bar}>
        <Text variant="heading" isTabular style={[styles.text, styles.fill]}>
          {index + 1} of {photos.length}
        </Text>
        <IconButton icon="close" label="Close photos" appearance="floating" onPress={onClose} />
      </View>
      <View onLayout={handleLayout} style={styles.fill}>
        {size && (
          <FlatList
            ref={listRef}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            data={photos}
            initialScrollIndex={initialIndex}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_photos, itemIndex) => ({
              index: itemIndex,
              length: size.width,
              offset: size.width * itemIndex,
            })}
            renderItem={({ item }) => <ZoomablePhoto photo={item} size={size} />}
            onScroll={({ nativeEvent }) =>
              setIndex(Math.round(nativeEvent.contentOffset.x / size.width))
            }
          />
        )}
      </View>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-left"
          label="Previous photo"
          appearance="floating"
          isDisabled={index <= 0}
          onPress={() => listRef.current?.scrollToIndex({ index: index - 1 })}
        />
        <Text variant="detail" style={[styles.text, styles.fill, styles.centered]}>
          {photos[index]?.caption}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next photo"
          appearance="floating"
          isDisabled={index >= photos.length - 1}
          onPress={() => listRef.current?.scrollToIndex({ index: index + 1 })}
        />
      </View>
    </View>
  );
}

function ZoomablePhoto({ photo, size }: { photo: DisplayedPhoto; size: Size }): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  const scale = useSharedValue(1);
  const focus = useSharedValue({ x: 0, y: 0 });
  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) =>
      focus.set({ x: focalX - size.width / 2, y: focalY - size.height / 2 }),
    )
    .onUpdate((event) => scale.set(Math.max(event.scale, 1)))
    .onEnd(() => scale.set(withTiming(1)));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focus.get().x * (1 - scale.get()) },
      { translateY: focus.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));
  if (!photo.uri || hasFailed)
    return (
      <View style={[size, styles.unavailable]}>
        <Text style={[styles.text, styles.centered]}>
          This photo needs Wi-Fi or cellular to load.
        </Text>
      </View>
    );
  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <Animated.View style={[size, zoomStyle]}>
        <Image
          accessibilityLabel={photo.caption ?? 'Photo'}
          source={photo.uri}
          contentFit="contain"
          onError={() => setHasFailed(true)}
          style={styles.fill}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: fixedColors.ink },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { color: fixedColors.white },
  centered: { textAlign: 'center' },
  unavailable: { justifyContent: 'center', padding: spacing.xxxl },
  fill: { flex: 1 },
});
