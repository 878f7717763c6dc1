import { compact } from 'es-toolkit';
import type { NearbyHazard, PlanarPoint } from '../geometry';
import { describeNearbyHazard, NO_HAZARDS_LABEL } from '../jobs';
import {
  computeRecordCoverage,
  describeCoverage,
  getRecordTrackIds,
  NO_TRACK_LABEL,
} from '../records';
import type { Coverage } from '../tracks';
import {
  joinSections,
  layOutColumns,
  layOutHeading,
  layOutText,
  measureBlocks,
  stackBlocks,
  type Block,
} from './blocks';
import { drawHazardMarker, drawRecordMap, MAP_PAINTS } from './drawRecordMap';
import type { Paint, ReportFonts, ReportPage } from './ReportPage';
import { COLORS, TEXT_STYLES } from './reportStyle';
import type { ReportEntry, ReportOptions } from './types';

const MAP_WIDTH = 351;
const LEGEND_WIDTH = 169;
const SYMBOL_WIDTH = 18;
const LEGEND_GAP = 7;
const LEGEND_STYLE = { size: 8 };
const WARNING_STYLE = { ...LEGEND_STYLE, isBold: true, color: COLORS.warning };

function layOutLegendRow(
  fonts: ReportFonts,
  text: string,
  drawSymbol: (page: ReportPage, center: PlanarPoint) => void,
): Block {
  const label = stackBlocks(
    layOutText(fonts, text, LEGEND_STYLE, LEGEND_WIDTH - SYMBOL_WIDTH),
  );
  return {
    height: label.height + 2,
    draw(page, x, y) {
      drawSymbol(page, [x + 6, y + 6.3]);
      label.draw(page, x + SYMBOL_WIDTH, y + 1);
    },
  };
}

function layOutSymbols(fonts: ReportFonts, coverage: Coverage | null): Block[] {
  const layOutSymbol = (text: string, paint: Paint, height: number) =>
    layOutLegendRow(fonts, text, (page, [x, y]) =>
      page.drawBox(
        { x: x - 6, y: y - height / 2, width: 12, height },
        { fill: paint.fill ?? paint.stroke },
      ),
    );
  return compact([
    layOutSymbol('Field boundary', MAP_PAINTS.boundary, 1.4),
    coverage?.swaths.length &&
      layOutSymbol('Area covered', MAP_PAINTS.swath, 8),
    coverage?.passes.length &&
      layOutSymbol('Application passes', MAP_PAINTS.pass, 0.8),
    coverage?.trackLines.length && layOutSymbol('Track', MAP_PAINTS.track, 0.6),
  ]);
}

function describeMissingTrack(
  { record, trackFile }: ReportEntry,
  { origin }: ReportOptions,
): string {
  const [preferredTrackId] = getRecordTrackIds(record);
  if (preferredTrackId === trackFile?.track.id) {
    return '';
  }
  const subject = record.importedTrackId ? 'The imported log' : 'The track';
  return origin === 'device'
    ? `${subject} is not on the device that made this report.`
    : `${subject} has not reached the office yet.`;
}

/** Lists the hazards that fit in `maxHeight`, and counts the others. */
function layOutHazards(
  fonts: ReportFonts,
  hazards: readonly NearbyHazard[],
  maxHeight: number,
): Block[] {
  const layOutCaption = (text: string) =>
    layOutText(fonts, text, TEXT_STYLES.caption, LEGEND_WIDTH);
  const blocks = [layOutHeading(fonts, 'Hazards on file at printing')];
  for (const [index, entry] of hazards.entries()) {
    const row = layOutLegendRow(
      fonts,
      `${describeNearbyHazard(entry).title} · ${entry.locationLabel}`,
      (page, center) => drawHazardMarker(page, center, index),
    );
    const remainder = layOutCaption(`and ${hazards.length - index} more`);
    if (measureBlocks([...blocks, row, ...remainder]) > maxHeight) {
      return [...blocks, ...remainder];
    }
    blocks.push(row);
  }
  return hazards.length > 0
    ? blocks
    : [...blocks, ...layOutCaption(NO_HAZARDS_LABEL)];
}

/** The as-applied map, with its source, legend and hazards beside it. */
export function layOutMapSection(
  fonts: ReportFonts,
  entry: ReportEntry,
  options: ReportOptions,
  height: number,
): Block {
  const { record, hazards, trackFile } = entry;
  const coverage = trackFile && computeRecordCoverage(record, trackFile);
  const { sourceText = NO_TRACK_LABEL, coverageText = '' } = coverage
    ? describeCoverage(coverage, record)
    : {};
  const missingText = describeMissingTrack(entry, options);
  const legendSections = [
    [
      layOutHeading(fonts, 'As-applied map'),
      ...layOutText(fonts, missingText, WARNING_STYLE, LEGEND_WIDTH),
      ...(missingText && !coverage
        ? []
        : layOutText(fonts, sourceText, TEXT_STYLES.strong, LEGEND_WIDTH)),
      ...layOutText(fonts, coverageText, LEGEND_STYLE, LEGEND_WIDTH),
    ],
    layOutSymbols(fonts, coverage),
  ];
  const hazardsHeight =
    height - measureBlocks(legendSections.flat()) - 2 * LEGEND_GAP;
  const legend = joinSections(
    [...legendSections, layOutHazards(fonts, hazards, hazardsHeight)],
    LEGEND_GAP,
  );
  const map: Block = {
    height,
    draw: (page, x, y) =>
      drawRecordMap(
        page,
        { x, y, width: MAP_WIDTH, height },
        { record, hazards, coverage },
      ),
  };
  return layOutColumns([MAP_WIDTH, LEGEND_WIDTH], index =>
    index === 0 ? [map] : legend,
  );
}
