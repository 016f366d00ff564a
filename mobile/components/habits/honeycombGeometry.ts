import { CHART_WEEK_COUNT, type HabitDay } from '@daycomb/core/habits';

const COLUMN_PITCH = 20;
const ROW_PITCH = 17.3;
const CELL_RADIUS = 9.4;
export const SELECTION_RADIUS = 11.8;
/** From the edge of the chart to the centre of its first cell. */
export const CHART_MARGIN = 13;
export const CHART_WIDTH = (CHART_WEEK_COUNT - 0.5) * COLUMN_PITCH + 2 * CHART_MARGIN;
export const CHART_HEIGHT = 6 * ROW_PITCH + 2 * CHART_MARGIN;

export type MarkedDay = Omit<HabitDay, 'date'>;

interface Point {
  x: number;
  y: number;
}

/** SVG path data for each of the three ways in which a mark is painted. */
export interface MarkPaths {
  filled: string;
  stroked: string;
  faint: string;
}

/** A column is a week and a row is a weekday. Odd rows are shifted by half a column. */
export function getCellCenter(dayIndex: number): Point {
  const rowIndex = dayIndex % 7;
  const columnOffset = Math.floor(dayIndex / 7) + (rowIndex % 2) / 2;
  return { x: CHART_MARGIN + columnOffset * COLUMN_PITCH, y: CHART_MARGIN + rowIndex * ROW_PITCH };
}

/** The index, below `dayCount`, of the cell nearest to `point`. */
export function findNearestDayIndex(point: Point, dayCount: number): number {
  const distances = Array.from({ length: dayCount }, (_, dayIndex) => {
    const { x, y } = getCellCenter(dayIndex);
    return Math.hypot(x - point.x, y - point.y);
  });
  return distances.indexOf(Math.min(...distances));
}

export function drawHexagon({ x, y }: Point, radius: number): string {
  const dx = (radius * 0.866).toFixed(2);
  const dy = (radius / 2).toFixed(2);
  const side = radius.toFixed(2);
  const top = (y - radius).toFixed(2);
  return `M${x} ${top}l${dx} ${dy}v${side}l-${dx} ${dy}l-${dx} -${dy}v-${side}z`;
}

/** Met is solid, missed is slashed, skipped has a dash, and a partial count is a smaller core. */
export function drawMarks(days: MarkedDay[]): MarkPaths {
  const paths: MarkPaths = { filled: '', stroked: '', faint: '' };
  days.forEach(({ status, count, target }, dayIndex) => {
    const center = getCellCenter(dayIndex);
    const outline = drawHexagon(center, CELL_RADIUS);
    const moveToCenter = `M${center.x} ${center.y.toFixed(2)}`;

    if (status === 'met') paths.filled += outline;
    else if (status === 'missed' || status === 'pending') paths.stroked += outline;
    else paths.faint += outline;

    if (status !== 'met' && count > 0) {
      const fraction = Math.min(count / target, 1);
      paths.filled += drawHexagon(center, CELL_RADIUS * (0.2 + 0.45 * fraction));
    } else if (status === 'missed') {
      paths.stroked += `${moveToCenter}m-4.5 4.5l9 -9`;
    } else if (status === 'skipped') {
      paths.stroked += `${moveToCenter}m-4 0h8`;
    }
  });
  return paths;
}
