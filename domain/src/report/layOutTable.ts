import {
  attachHeader,
  createRule,
  createSpacer,
  layOutColumns,
  layOutText,
  stackBlocks,
  type Block,
} from './blocks';
import type { ReportFonts } from './ReportPage';
import { TEXT_STYLES, type TextStyle } from './reportStyle';

export interface TableColumn<Row> extends Omit<TextStyle, 'size'> {
  title: string;
  weight: number;
  formatCell(row: Row): string;
}

const CELL_PADDING = 2.5;

export function layOutTable<Row>(
  fonts: ReportFonts,
  columns: readonly TableColumn<Row>[],
  rows: readonly Row[],
): Block[] {
  const layOutRow = (
    getText: (column: TableColumn<Row>) => string,
    style: TextStyle,
  ) =>
    stackBlocks([
      createSpacer(CELL_PADDING),
      layOutColumns(
        columns.map(column => column.weight),
        (index, width) => {
          const column = columns[index]!;
          const cellStyle = { ...column, ...style };
          return layOutText(fonts, getText(column), cellStyle, width);
        },
      ),
      createSpacer(CELL_PADDING),
      createRule(),
    ]);
  return attachHeader(
    layOutRow(column => column.title.toUpperCase(), TEXT_STYLES.overline),
    rows.map(row =>
      layOutRow(column => column.formatCell(row), TEXT_STYLES.body),
    ),
  );
}
