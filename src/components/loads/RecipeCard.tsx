import {
  describeLoad,
  joinDetails,
  LOAD_STATUS_LABELS,
  type AmountUnit,
  type JobDetails,
  type PlannedLoad,
} from '@swathline/domain';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import {
  AppText,
  Button,
  Column,
  NoticeBanner,
  Row,
  SectionCard,
  StatusPill,
} from '../ui';
import { AmountRow } from './AmountRow';
import {
  findDensityProductId,
  findLoadGroup,
  formatWaterRates,
  listLoadWarnings,
  LOAD_STATUS_TONES,
} from './loadTexts';
import { ProductAmountRow } from './mixRows';
import type { LoadMarks } from './useLoadMarks';

interface RecipeCardProps {
  details: JobDetails;
  load: PlannedLoad;
  leadingUnit: AmountUnit;
  marks: LoadMarks;
}

/** One load: which it is, who marked it, and its contents in mixing order. */
export function RecipeCard({
  details,
  load,
  leadingUnit,
  marks,
}: RecipeCardProps) {
  const { title, sizeText, sizeTexts, acresText, products, water } =
    describeLoad(load, leadingUnit);
  const { status, amounts, mixSnapshot } = load;
  const instruction =
    water && products.length > 0
      ? 'Part-fill with water, then add'
      : 'In this load';
  return (
    <SectionCard
      tone={status === 'planned' ? 'primary' : LOAD_STATUS_TONES[status]}
    >
      <Column gap="sm" style={styles.heading}>
        <Column gap="none">
          <Row>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title} · {sizeText}
            </AppText>
            <StatusPill
              label={LOAD_STATUS_LABELS[status]}
              tone={LOAD_STATUS_TONES[status]}
            />
          </Row>
          <AppText variant="detail" color="secondary">
            {joinDetails([
              findLoadGroup(load, details)?.name,
              acresText,
              sizeTexts.find(text => text !== sizeText),
              mixSnapshot.rigId,
            ])}
          </AppText>
        </Column>
        {listLoadWarnings(load, details).map(message => (
          <NoticeBanner key={message} tone="danger" message={message} />
        ))}
        {status === 'planned' ? (
          <AppText variant="overline" color="muted">
            {instruction}
          </AppText>
        ) : (
          <MarkSummary load={load} marks={marks} />
        )}
      </Column>
      {amounts.products.map((product, index) => (
        <ProductAmountRow
          key={product.line.productId}
          stepNumber={index + 1}
          product={product}
          products={amounts.products}
          leadingUnit={leadingUnit}
          showsRate
        />
      ))}
      {water && (
        <AmountRow
          stepNumber={products.length + 1}
          name="Water"
          detail={formatWaterRates(mixSnapshot.recipe)}
          mainText={water.fillText}
          otherTexts={[
            water.amountTexts[0] && `${water.amountTexts[0]} in all`,
            water.amountTexts[1],
          ]}
          densityProductId={findDensityProductId(amounts.products)}
        />
      )}
    </SectionCard>
  );
}

function MarkSummary({ load, marks }: Pick<RecipeCardProps, 'load' | 'marks'>) {
  return (
    <Row>
      <Column isFlexible gap="none">
        {marks.describeMarks(load).map(text => (
          <AppText
            key={text}
            variant="label"
            color={LOAD_STATUS_TONES[load.status]}
          >
            {text}
          </AppText>
        ))}
      </Column>
      {marks.canMark && (
        <Button
          label="Undo"
          accessibilityLabel={`Undo ${load.status}`}
          icon="undo"
          variant="text"
          onPress={() => void marks.undoMark(load)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.gap, paddingBottom: SPACING.sm },
  title: { flex: 1 },
});
