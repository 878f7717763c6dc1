import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { SPACING } from '../../../theme';
import { useContentStyle } from './useContentStyle';

/** Room for the message under an input. */
const FOCUSED_INPUT_MARGIN = SPACING.xxl;

export function ScreenScrollView({ children }: { children: ReactNode }) {
  const contentStyle = useContentStyle();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  // Android's ScrollView reveals the focused input by itself when it shrinks.
  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) {
        return;
      }
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const viewport = viewportRef.current;
          const minOffset =
            top + height + FOCUSED_INPUT_MARGIN - viewport.height;
          if (minOffset > viewport.offset) {
            scrollRef.current?.scrollTo({ y: minOffset });
          }
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      contentContainerStyle={styles.container}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[contentStyle, styles.content]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { gap: SPACING.gap },
});
