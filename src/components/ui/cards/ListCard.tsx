import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, type Tone } from '../../../theme';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Stack';
import { PressableSurface } from '../PressableSurface';
import { Card } from './Card';

/** At 100 % text size. With less room, the badge or the trailing control moves to its own line. */
const MIN_TITLE_WIDTH = 60;
const MIN_CONTENT_WIDTH = 110;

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
  const { fontScale } = useWindowDimensions();
  const mainStyle = [styles.main, { flexBasis: MIN_CONTENT_WIDTH * fontScale }];
  const content = <ListCardContent {...contentProps} />;
  return (
    <Card
      tone={tone}
      style={[styles.card, (isSelected || isChecked) && styles.selected]}
    >
      <Row canWrap gap="none" justify="flex-end">
        {onPress ? (
          <PressableSurface
            role={isChecked === undefined ? 'button' : 'checkbox'}
            aria-checked={isChecked}
            aria-label={accessibilityLabel}
            onPress={onPress}
            onLongPress={onLongPress}
            style={mainStyle}
          >
            {content}
          </PressableSurface>
        ) : (
          <View style={mainStyle}>{content}</View>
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
  const flexBasis = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  return (
    <>
      {leading}
      <Column isFlexible style={styles.lines}>
        <Row canWrap align="flex-start" style={styles.wrappingLine}>
          <AppText
            variant="bodyStrong"
            numberOfLines={2}
            style={[styles.title, { flexBasis }]}
          >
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
          <Row canWrap style={styles.wrappingLine}>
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
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 64,
    padding: SPACING.gap,
    borderRadius: RADIUS.card - 1,
  },
  lines: { gap: 2 },
  title: { flexGrow: 1, flexShrink: 1 },
  wrappingLine: { rowGap: 2 },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 72 },
  trailing: {
    maxWidth: '55%',
    paddingRight: SPACING.gap,
    paddingVertical: SPACING.sm,
  },
  extra: { paddingHorizontal: SPACING.gap, paddingBottom: SPACING.gap },
}));
