import type { ReactElement } from 'react';
import { BadgeMarker } from './BadgeMarker';
import { CourseLabelMarker } from './CourseLabelMarker';
import { HandleMarker } from './HandleMarker';
import type { MarkerContent } from './markerContent';
import { OwnPositionMarker } from './OwnPositionMarker';

export function renderMarker(content: MarkerContent): ReactElement {
  switch (content.shape) {
    case 'badge':
      return <BadgeMarker {...content} />;
    case 'ownPosition':
      return <OwnPositionMarker {...content} />;
    case 'handle':
      return <HandleMarker {...content} />;
    case 'courseLabel':
      return <CourseLabelMarker {...content} />;
  }
}
