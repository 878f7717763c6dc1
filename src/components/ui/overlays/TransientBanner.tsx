import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../../theme';
import { NoticeBanner, type NoticeBannerProps } from '../feedback/NoticeBanner';
import { EntranceView } from './EntranceView';

/** The bottom offset clears a footer or the tab bar. */
const EDGE_OFFSETS = { top: SPACING.xs, bottom: 88 };

interface TransientBannerProps extends NoticeBannerProps {
  edge: keyof typeof EDGE_OFFSETS;
  durationMs: number;
  onExpire(): void;
}

/** A floating notice that expires `durationMs` after it mounts. Without a button, touches pass through it. */
export function TransientBanner({
  edge,
  durationMs,
  onExpire,
  ...bannerProps
}: TransientBannerProps) {
  const insets = useSafeAreaInsets();
  const expireBanner = useEffectEvent(onExpire);
  const { message, onAction, onDismiss } = bannerProps;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => expireBanner(), durationMs);
    return () => clearTimeout(timer);
  }, [message, durationMs]);

  return (
    <View style={[styles.lane, { [edge]: insets[edge] + EDGE_OFFSETS[edge] }]}>
      <EntranceView
        offsetY={edge === 'top' ? -SPACING.md : SPACING.md}
        pointerEvents={onAction || onDismiss ? 'auto' : 'none'}
        style={styles.banner}
      >
        <NoticeBanner isFloating {...bannerProps} />
      </EntranceView>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: SIZES.dialogWidth },
});
