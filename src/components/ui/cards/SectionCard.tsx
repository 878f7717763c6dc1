import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING, type Tone } from '../../../theme';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Stack';
import { Card } from './Card';

interface SectionCardProps {
  title?: string;
  /** Colours the title and adds a status edge. */
  tone?: Tone;
  /** Beside the title. */
  right?: ReactNode;
  /** rows: a divider separates the children. content: a gap does. */
  layout?: 'rows' | 'content';
  children: ReactNode;
}

export function SectionCard({
  title,
  tone,
  right,
  layout = 'rows',
  children,
}: SectionCardProps) {
  return (
    <Card tone={tone} style={styles.card}>
      {title ? (
        <Row style={styles.heading}>
          <Column isFlexible>
            <AppText role="heading" variant="overline" color={tone ?? 'muted'}>
              {title}
            </AppText>
          </Column>
          {right}
        </Row>
      ) : null}
      {layout === 'rows' ? (
        Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))
      ) : (
        <Column style={styles.content}>{children}</Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  heading: { paddingTop: SPACING.gap, paddingBottom: 2 },
  content: { paddingTop: SPACING.sm, paddingBottom: SPACING.gap },
});
