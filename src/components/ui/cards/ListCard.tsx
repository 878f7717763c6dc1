import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, type Tone } from '../../../theme';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Stack';
import { PressableSurface } from '../PressableSurface';
import { Card } from './Card';

interface ListCardContentProps {
  title: string;
  subtitle?: string;
  caption?: string;
  /** Before the text: a FieldThumbnail, an icon. */
  leading?: ReactNode;
  /** Beside the title: a StatusPill. */
  badge?: ReactNode;
  /** Beside the caption: IconLabels. */
  meta?: ReactNode;
}

interface ListCardProps extends ListCardContentProps {
  tone?: Tone;
  onPress?(): void;
  onLongPress?(): void;
  /** Highlights the card whose detail is open beside the list. */
  isSelected?: boolean;
  /** When set, the card is a checkbox. */
  isChecked?: boolean;
  /** Replaces the card's text as its accessible name. */
  accessibilityLabel?: string;
  /** At the right, outside the pressable area: a Button or an IconButton. */
  trailing?: ReactNode;
  /** Under the text, outside the pressable area. */
  children?: ReactNode;
}

export function ListCard({
  tone,
  onPress,
  onLongPress,
  isSelected = false,
  isChecked,
  accessibilityLabel,
  trailing,
  children,
  ...contentProps
}: ListCardProps) {
  const styles = useStyles();
  const content = <ListCardContent {...contentProps} />;
  return (
    <Card
      tone={tone}
      style={[styles.card, (isSelected || isChecked) && styles.selected]}
    >
      <Row gap="none">
        {onPress ? (
          <PressableSurface
            role={isChecked === undefined ? 'button' : 'checkbox'}
            aria-checked={isChecked}
            aria-label={accessibilityLabel}
            onPress={onPress}
            onLongPress={onLongPress}
            style={styles.main}
          >
            {content}
          </PressableSurface>
        ) : (
          <View style={styles.main}>{content}</View>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </Row>
      {children ? <Column style={styles.extra}>{children}</Column> : null}
    </Card>
  );
}

function ListCardContent({
  title,
  subtitle,
  caption,
  leading,
  badge,
  meta,
}: ListCardContentProps) {
  const styles = useStyles();
  return (
    <>
      {leading}
      <Column isFlexible style={styles.lines}>
        <Row align="flex-start">
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {badge}
        </Row>
        {subtitle ? (
          <AppText variant="detail" color="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {caption || meta ? (
          <Row canWrap style={styles.captionLine}>
            <AppText
              variant="caption"
              color="muted"
              numberOfLines={2}
              style={styles.caption}
            >
              {caption}
            </AppText>
            {meta}
          </Row>
        ) : null}
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, borderRadius: RADIUS.card },
  selected: { boxShadow: `0 0 0 2px ${colors.primary}` },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 64,
    padding: SPACING.gap,
    borderRadius: RADIUS.card - 1,
  },
  lines: { gap: 2 },
  title: { flex: 1 },
  captionLine: { rowGap: 2 },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 72 },
  trailing: {
    maxWidth: '55%',
    paddingRight: SPACING.gap,
    paddingVertical: SPACING.sm,
  },
  extra: { paddingHorizontal: SPACING.gap, paddingBottom: SPACING.gap },
}));
