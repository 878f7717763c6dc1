import { isDispatcher, MISSING_DENSITY_LABEL } from '@swathline/domain';
import { uniq, without } from 'es-toolkit';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCurrentMember } from '../../context/SessionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SPACING, type Tone } from '../../theme';
import { AppText, NumberBadge, PressableSurface, Row } from '../ui';

/** At 100 % text size. Amounts that leave the name less than this move to the next line, unbroken. */
const MIN_NAME_WIDTH_PX = 88;

interface AmountsProps {
  /** Here and in `otherTexts`, null is a value that needs a density. */
  mainText: string | null;
  otherTexts: readonly (string | null)[];
}

interface AmountRowProps extends AmountsProps {
  name: string;
  detail?: string;
  /** The one-based position in the mixing order. */
  stepNumber?: number;
  /** The product whose density the null values need. */
  densityProductId: string | undefined;
}

/** One product, or the water. For a dispatcher, a row that lacks a density opens that product. */
export function AmountRow({
  name,
  detail,
  stepNumber,
  densityProductId: productId,
  ...amounts
}: AmountRowProps) {
  const navigation = useAppNavigation();
  const flexBasis = MIN_NAME_WIDTH_PX * useWindowDimensions().fontScale;
  const isLink =
    isDispatcher(useCurrentMember()) &&
    productId !== undefined &&
    [amounts.mainText, ...amounts.otherTexts].includes(null);
  const content = (
    <>
      {stepNumber !== undefined && <NumberBadge number={stepNumber} />}
      <Row isFlexible canWrap style={styles.texts}>
        <View style={[styles.name, { flexBasis }]}>
          <AppText variant="bodyStrong">{name}</AppText>
          {detail ? (
            <AppText variant="detail" color="muted">
              {detail}
            </AppText>
          ) : null}
        </View>
        <Amounts {...amounts} missingTone={isLink ? 'primary' : 'warning'} />
      </Row>
    </>
  );
  return isLink ? (
    <PressableSurface
      style={styles.row}
      onPress={() => navigation.navigate('ProductEditor', { productId })}
    >
      {content}
    </PressableSurface>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

function Amounts({
  mainText,
  otherTexts,
  missingTone,
}: AmountsProps & { missingTone: Tone }) {
  return (
    <View style={styles.amounts}>
      <AppText
        variant="heading"
        align="right"
        color={mainText ? 'text' : missingTone}
      >
        {mainText ?? MISSING_DENSITY_LABEL}
      </AppText>
      <AppText variant="caption" align="right">
        {without(uniq(otherTexts), mainText).map((text, index) => (
          <AppText
            key={index}
            variant={text ? 'caption' : 'captionStrong'}
            color={text ? 'muted' : missingTone}
          >
            {index > 0 && ' · '}
            {text ?? MISSING_DENSITY_LABEL}
          </AppText>
        ))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.sm,
  },
  texts: { rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1 },
  amounts: { flexShrink: 1, marginLeft: 'auto' },
});
