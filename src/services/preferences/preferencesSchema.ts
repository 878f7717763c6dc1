import {
  amountUnitSchema,
  lonLatSchema,
  tileLayerNameSchema,
} from '@swathline/domain';
import { z } from 'zod';

/** Settings of this device. `catch` supplies the default for a missing or unknown stored value. */
export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  /** The unit that leads; the other stays visible. */
  amountUnit: amountUnitSchema.catch('gal'),
  mapLayer: tileLayerNameSchema.catch('satellite'),
  /** null asks at the next hand-off. */
  flightApp: z.enum(['foreFlight', 'garminPilot']).nullable().catch(null),
  roadApp: z.enum(['appleMaps', 'googleMaps', 'waze']).nullable().catch(null),
  coordinateFormat: z
    .enum(['decimalDegrees', 'degreesMinutes'])
    .catch('decimalDegrees'),
  /** Where "Order by shortest route" starts, usually the airstrip. */
  routeStartPoint: lonLatSchema.nullable().catch(null),
  hasAnsweredNotificationOffer: z.boolean().catch(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;
