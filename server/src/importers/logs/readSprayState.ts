import { createImportRefusal } from '../createImportRefusal';
import type { LayerFeature } from '../formats/layer';
import { parseDecimal, readCell, type LogColumns } from './logColumns';

const ON_VALUE = /^(on|true|t|yes|y|open|active|spray|spraying|spray on)$/i;
const OFF_VALUE =
  /^(off|false|f|no|n|closed?|inactive|not spraying|spray off|n\/?a|null|-|)$/i;

/** From an on/off column, else from the applied rate; null when the log has neither. */
export function readSprayState(
  feature: LayerFeature,
  { spray: [spray], rate: [rate] }: LogColumns,
): boolean | null {
  if (!spray) {
    return rate
      ? Number.parseFloat(readCell(feature, rate).replace(',', '.')) > 0
      : null;
  }
  const text = readCell(feature, spray);
  const value = parseDecimal(text);
  if (Number.isNaN(value) && !ON_VALUE.test(text) && !OFF_VALUE.test(text)) {
    throw createImportRefusal(
      `The column "${spray.name}" has the value "${text.slice(0, 40)}". Use on and off, or 1 and 0.`,
    );
  }
  return value > 0 || ON_VALUE.test(text);
}
