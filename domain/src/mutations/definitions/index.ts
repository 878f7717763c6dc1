import type { MutableEntityName } from '../../model';
import type { EntityDefinition } from '../types';
import { fieldDefinition } from './field';
import { hazardDefinition } from './hazard';
import { jobDefinition } from './job';
import { loadDefinition } from './load';
import { memberDefinition } from './member';
import { photoDefinition } from './photo';
import { productDefinition } from './product';
import { recordDefinition } from './record';
import { trackDefinition } from './track';

export const ENTITY_DEFINITIONS: {
  [Name in MutableEntityName]: EntityDefinition<Name>;
} = {
  member: memberDefinition,
  field: fieldDefinition,
  hazard: hazardDefinition,
  product: productDefinition,
  job: jobDefinition,
  load: loadDefinition,
  track: trackDefinition,
  record: recordDefinition,
  photo: photoDefinition,
};
