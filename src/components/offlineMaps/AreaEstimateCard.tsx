import {
  computeDistanceM,
  formatByteCount,
  formatNumber,
  METERS_PER_MILE,
  type AreaEstimate,
  type Bounds,
} from '@swathline/domain';
import { useState } from 'react';
import { AppText, Card, Column, Row, SegmentedControl } from '../ui';
import { AREA_DETAILS, type AreaDetailName } from './areaDetails';

interface AreaEstimateCardProps {
  bounds: Bounds | null;
  estimate: AreaEstimate | null;
  problem: string | null;
  detail: (typeof AREA_DETAILS)[number];
  onDetailChange(detailName: AreaDetailName): void;
}

function formatExtent([west, south, east, north]: Bounds): string {
  const lat = (south + north) / 2;
  const [widthMi, heightMi] = [
    // One degree at a time: a geodesic between distant meridians would leave the parallel.
    computeDistanceM([0, lat], [1, lat]) * (east - west),
    computeDistanceM([west, south], [west, north]),
  ].map(lengthM =>
    formatNumber(
      lengthM / METERS_PER_MILE,
      lengthM < 10 * METERS_PER_MILE ? 1 : 0,
    ),
  );
  return `${widthMi} × ${heightMi} mi`;
}

export function AreaEstimateCard({
  bounds,
  estimate,
  problem,
  detail,
  onDetailChange,
}: AreaEstimateCardProps) {
  // The card's height changes the framed area, and so `problem`. If the card could shrink again, the two would oscillate.
  const [minHeight, setMinHeight] = useState(0);
  return (
    <Card>
      <Column gap="sm">
        <SegmentedControl
          label="Detail"
          options={AREA_DETAILS}
          value={detail.value}
          onChange={onDetailChange}
        />
        <Column gap="none" role="status" aria-live="polite">
          <Row canWrap gap="xs" justify="space-between">
            <AppText variant="heading">
              {estimate
                ? `About ${formatByteCount(estimate.byteCount)}`
                : 'Measuring…'}
            </AppText>
            <AppText color="secondary">
              {bounds && formatExtent(bounds)}
            </AppText>
          </Row>
          <AppText
            variant="detail"
            color={problem ? 'danger' : 'muted'}
            style={{ minHeight }}
            onLayout={event =>
              setMinHeight(Math.floor(event.nativeEvent.layout.height))
            }
          >
            {problem ?? detail.description}
          </AppText>
        </Column>
      </Column>
    </Card>
  );
}
