import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  SIZES,
  SPACING,
  useTheme,
  type Tone,
} from '../../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout/Stack';
import { PressableSurface } from '../PressableSurface';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle',
  warning: 'alert',
  success: 'check-circle',
};

export interface NoticeBannerProps {
  /** May be empty beside a title, which then shares its line with the action. */
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actionLabel?: string;
  onAction?(): void;
  onDismiss?(): void;
  /** Raised, for use over the map or other content. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function NoticeBanner({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone] ?? 'information',
  actionLabel,
  onAction,
  onDismiss,
  isFloating = false,
  style,
}: NoticeBannerProps) {
  const styles = useStyles();
  const tint = useTheme().tints[tone];
  const tintedText = { color: tint.foreground };
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: tint.background },
        isFloating && styles.floating,
        style,
      ]}
    >
      <Row isFlexible canWrap gap="none" justify="flex-end">
        <Row
          align="flex-start"
          style={[styles.content, !message && styles.titleOnly]}
        >
          <Icon name={icon} colorValue={tint.foreground} />
          <Column isFlexible gap="none">
            {title ? (
              <AppText variant="label" style={tintedText}>
                {title}
              </AppText>
            ) : null}
            {message ? <AppText variant="detail">{message}</AppText> : null}
          </Column>
        </Row>
        {actionLabel && onAction ? (
          <PressableSurface onPress={onAction} style={styles.action}>
            <AppText variant="label" style={tintedText}>
              {actionLabel}
            </AppText>
          </PressableSurface>
        ) : null}
      </Row>
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ floatingShadow }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  floating: { boxShadow: floatingShadow },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.gap,
  },
  titleOnly: { flexBasis: 100 },
  action: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.card,
  },
}));
