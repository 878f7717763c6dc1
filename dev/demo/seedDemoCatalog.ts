import type { SeedContext } from './SeedContext';
import { DEMO_FIELDS } from './demoFields';
import { DEMO_PRODUCTS } from './demoProducts';
import { convertGridToLonLat } from './sectionGrid';

/** Writes the fields, hazards and products that are missing. Edited or deleted ones stay as they are. */
export async function seedDemoCatalog({
  crew,
  getRowId,
  listRows,
}: SeedContext): Promise<void> {
  const { api } = crew.dispatcher;
  const existingRows = [
    ...(await listRows('field')),
    ...(await listRows('product')),
  ];
  const isMissing = ([name]: [string, unknown]) => {
    const rowId = getRowId(name);
    return !existingRows.some(({ id }) => id === rowId);
  };

  for (const [name, product] of Object.entries(DEMO_PRODUCTS).filter(
    isMissing,
  )) {
    await api.upsertRow(
      'product',
      { ...product, name },
      { entityId: getRowId(name) },
    );
  }
  for (const [name, { customer, rings, hazards = [] }] of Object.entries(
    DEMO_FIELDS,
  ).filter(isMissing)) {
    const coordinates = rings.map(ring =>
      [...ring, ring[0]!].map(convertGridToLonLat),
    );
    const field = await api.upsertRow(
      'field',
      { name, customer, boundary: { type: 'Polygon', coordinates } },
      { entityId: getRowId(name) },
    );
    for (const { type, point, note, heightFt = null, line } of hazards) {
      await api.upsertRow('hazard', {
        fieldId: field.id,
        type,
        note,
        heightFt,
        point: convertGridToLonLat(point),
        lineGeometry: line
          ? { type: 'LineString', coordinates: line.map(convertGridToLonLat) }
          : null,
      });
    }
  }
}
