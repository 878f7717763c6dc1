import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Row } from '../layout/Stack';
import { Card } from './Card';
import { NumberBadge } from './NumberBadge';

interface FormStepProps {
  number: number;
  title: string;
  /** Muted text beside the title: "2 of 10". */
  note?: string;
  children: ReactNode;
}

export function FormStep({ number, title, note, children }: FormStepProps) {
  return (
    <Card>
      <Row>
        <NumberBadge number={number} />
        <Row isFlexible canWrap justify="space-between">
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          {note ? (
            <AppText variant="detail" color="muted">
              {note}
            </AppText>
          ) : null}
        </Row>
      </Row>
      {children}
    </Card>
  );
}
