import { createElement, Fragment } from 'react';
import type { DateTimePicker, MapRenderer } from '../../../src/device';

/** A host element with testID "map": a test reads `props.scene` and fires the renderer's events on it. */
export const TestMapRenderer: MapRenderer = props =>
  createElement(
    'MapRenderer',
    { ...props, testID: 'map' },
    props.scene.markers.map(marker => (
      <Fragment key={marker.id}>{props.renderMarker(marker.content)}</Fragment>
    )),
  );

/** A host element with testID "dateTimePicker": a test fires "confirm" or "dismiss" on it. */
export const TestDateTimePicker: DateTimePicker = props =>
  createElement('DateTimePicker', { ...props, testID: 'dateTimePicker' });
