import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SIZES, SPACING, type ColorName } from '../../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../layout/Stack';
import { PressableSurface } from '../PressableSurface';

/** At 100 % text size. With less room, the value moves under the label. */
const MIN_LABEL_WIDTH = 80;

const VALUE_APPEARANCE = {
  strong: { variant: 'bodyStrong', color: 'text' },
  large: { variant: 'heading', color: 'text' },
  muted: { variant: 'detail', color: 'muted' },
} as const;

interface SectionRowContentProps {
  label: string;
  labelColor?: ColorName;
  /** A second line under the label. */
  detail?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** In place of an icon: a NumberBadge or a FieldThumbnail. */
  leading?: ReactNode;
  value?: string;
  valueEmphasis?: keyof typeof VALUE_APPEARANCE;
  /** A second line under the value. */
  valueDetail?: string;
  /** After the value, inside the pressable area: a StatusPill, an icon. */
  badge?: ReactNode;
}

interface SectionRowProps extends SectionRowContentProps {
  onPress?(): void;
  /** Set to false when a press acts in place. */
  hasChevron?: boolean;
  /** At the right, outside the pressable area: a Button or an IconButton. */
  trailing?: ReactNode;
}

export function SectionRow({
  onPress,
  hasChevron = true,
  trailing,
  ...contentProps
}: SectionRowProps) {
  const { label, detail, value, valueDetail, badge } = contentProps;
  const rowText = compact([label, detail, value, valueDetail]).join(' ');
  const content = <SectionRowContent {...contentProps} />;
  return (
    <Row>
      {onPress ? (
        <PressableSurface
          aria-label={badge ? undefined : rowText}
          onPress={onPress}
          style={[styles.main, styles.pressable]}
        >
          {content}
          {hasChevron && (
            <Icon
              name="chevron-right"
              color={contentProps.labelColor ?? 'muted'}
            />
          )}
        </PressableSurface>
      ) : (
        <View accessible style={styles.main}>
          {content}
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Row>
  );
}

export function SectionRowContent({
  label,
  labelColor,
  detail,
  icon,
  iconColor = labelColor ?? 'muted',
  leading,
  value,
  valueEmphasis = 'strong',
  valueDetail,
  badge,
}: SectionRowContentProps) {
  const flexBasis = MIN_LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <>
      {icon ? <Icon name={icon} size={22} color={iconColor} /> : leading}
      <View style={styles.texts}>
        <Column gap="none" style={[styles.labels, { flexBasis }]}>
          <AppText
            variant={labelColor || leading ? 'bodyStrong' : 'body'}
            color={labelColor}
          >
            {label}
          </AppText>
          {detail ? (
            <AppText variant="detail" color="muted">
              {detail}
            </AppText>
          ) : null}
        </Column>
        {value || valueDetail ? (
          <View style={styles.values}>
            <AppText {...VALUE_APPEARANCE[valueEmphasis]} align="right">
              {value}
            </AppText>
            {valueDetail ? (
              <AppText variant="caption" color="muted" align="right">
                {valueDetail}
              </AppText>
            ) : null}
          </View>
        ) : null}
      </View>
      {badge}
    </>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
  },
  pressable: {
    minHeight: SIZES.largeTouchTarget,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.gap,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  values: { maxWidth: '66%' },
  trailing: { maxWidth: '50%', paddingVertical: SPACING.xs },
});
