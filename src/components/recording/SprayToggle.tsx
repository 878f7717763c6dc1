import { useStore } from 'zustand';
import type { Recording } from '../../services/recording/Recording';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { AppText, Column, Icon, PressableSurface } from '../ui';
import { useIsInterrupted } from './useIsInterrupted';
import { useStartRecording } from './useStartRecording';

const APPEARANCES = {
  on: { icon: 'sprinkler-variant', title: 'SPRAY ON', hint: 'Tap to turn off' },
  off: {
    icon: 'water-off-outline',
    title: 'SPRAY OFF',
    hint: 'Tap to turn on',
  },
  interrupted: {
    icon: 'play',
    title: 'RESUME',
    hint: 'Continues the same track',
  },
} as const;

const MIN_STACKED_HEIGHT = 140;

interface SprayToggleProps {
  recording: Recording;
  minHeight: number;
}

/** While the recording is interrupted, the same surface resumes it. */
export function SprayToggle({ recording, minHeight }: SprayToggleProps) {
  const styles = useStyles();
  const resume = useStartRecording();
  const isInterrupted = useIsInterrupted(recording);
  const isSpraying = useStore(recording.store, state => state.isSpraying);
  const sprayMode = isSpraying ? 'on' : 'off';
  const mode = isInterrupted ? 'interrupted' : sprayMode;
  const { icon, title, hint } = APPEARANCES[mode];
  const color = mode === 'off' ? 'text' : 'onTone';
  return (
    <PressableSurface
      {...(isInterrupted
        ? { 'aria-label': 'Resume recording' }
        : {
            role: 'switch',
            'aria-label': 'Spray',
            'aria-checked': isSpraying,
          })}
      feedback="toggle"
      onPress={() =>
        isInterrupted ? resume.run(recording.draft) : recording.toggleSpraying()
      }
      style={[
        styles.surface,
        styles[mode],
        minHeight < MIN_STACKED_HEIGHT && styles.inline,
        { minHeight },
      ]}
    >
      <Icon name={icon} size={48} color={color} />
      <Column gap="none" align="center">
        <AppText variant="display" color={color} maxFontSizeMultiplier={1.1}>
          {title}
        </AppText>
        <AppText variant="detail" color={color} maxFontSizeMultiplier={1.2}>
          {hint}
        </AppText>
      </Column>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.gap,
    rowGap: SPACING.xs,
    borderRadius: RADIUS.section,
  },
  inline: { flexDirection: 'row' },
  on: { backgroundColor: colors.success },
  off: {
    backgroundColor: colors.inset,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  interrupted: { backgroundColor: colors.warning },
}));
