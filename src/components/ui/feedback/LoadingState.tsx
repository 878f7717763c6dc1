import { range } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useIsMotionReduced } from '../../../context/ReducedMotionContext';
import { createThemedStyles, RADIUS, SIZES, SPACING } from '../../../theme';
import { Column, Row } from '../layout/Stack';

const PULSE_DURATION_MS = 700;

/** Skeleton rows. They fade in from invisible, so a fast load does not flash. */
export function LoadingState({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      opacity.setValue(1);
      return;
    }
    const fades = [1, 0.4].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: false,
      }),
    );
    const pulse = Animated.loop(Animated.sequence(fades), {
      resetBeforeIteration: false,
      iterations: -1,
    });
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, { opacity }]}
    >
      {range(rowCount).map(index => (
        <Row key={index} gap="gap">
          <View style={[styles.block, styles.thumbnail]} />
          <Column isFlexible gap="sm">
            <View style={[styles.block, styles.titleLine]} />
            <View style={[styles.block, styles.detailLine]} />
          </Column>
        </Row>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.readableWidth,
    gap: SPACING.lg,
    padding: SPACING.md,
  },
  block: { borderRadius: RADIUS.input, backgroundColor: colors.border },
  thumbnail: { width: 56, height: 56 },
  titleLine: { width: '55%', height: 16 },
  detailLine: { width: '85%', height: 12 },
}));
