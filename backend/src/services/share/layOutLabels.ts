import { MAP_HEIGHT, MAP_WIDTH, type Point } from './mapViewport';

const LABEL_HEIGHT = 16;
/** The server cannot measure text; this is a generous average for the map's font size. */
const CHARACTER_WIDTH = 7.8;
const MAX_LABEL_LENGTH = 22;
const GAP = 3;
const EDGE_MARGIN = 6;

/** A rectangle around its centre. */
export interface Box extends Point {
  width: number;
  height: number;
}

interface LabelCandidate {
  text: string;
  marker: Box;
}

export interface MapLabel extends LabelCandidate {
  box: Box;
}

export const getSquareBox = (centre: Point, size: number): Box => ({
  ...centre,
  width: size,
  height: size,
});

export const doBoxesOverlap = (first: Box, second: Box): boolean =>
  Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
  Math.abs(first.y - second.y) < (first.height + second.height) / 2;

const isInsideMap = (box: Box): boolean =>
  Math.abs(box.x - MAP_WIDTH / 2) <= (MAP_WIDTH - box.width) / 2 - EDGE_MARGIN &&
  Math.abs(box.y - MAP_HEIGHT / 2) <= (MAP_HEIGHT - box.height) / 2 - EDGE_MARGIN;

const isBoxFree = (box: Box, obstacles: readonly Box[]): boolean =>
  isInsideMap(box) && !obstacles.some((obstacle) => doBoxesOverlap(box, obstacle));

function truncateText(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_LABEL_LENGTH) return text;
  return `${characters
    .slice(0, MAX_LABEL_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}

/** The positions around a marker in order of preference: below, above, right, left, the corners. */
function listLabelBoxes({ text, marker }: LabelCandidate): Box[] {
  const width = text.length * CHARACTER_WIDTH;
  const sideOffset = (marker.width + width) / 2 + GAP;
  const cornerOffset = (width - marker.width) / 2;
  const rowOffset = (marker.height + LABEL_HEIGHT) / 2 + GAP;
  const offsets: Point[] = [
    { x: 0, y: rowOffset },
    { x: 0, y: -rowOffset },
    { x: sideOffset, y: 0 },
    { x: -sideOffset, y: 0 },
    { x: cornerOffset, y: rowOffset },
    { x: -cornerOffset, y: rowOffset },
    { x: cornerOffset, y: -rowOffset },
    { x: -cornerOffset, y: -rowOffset },
  ];
  return offsets.map(({ x, y }) => ({
    x: Math.round(marker.x + x),
    y: Math.round(marker.y + y),
    width,
    height: LABEL_HEIGHT,
  }));
}

/** Puts the label beside its marker, clear of `obstacles`. Returns null if no position is free. */
export function layOutLabel(candidate: LabelCandidate, obstacles: readonly Box[]): MapLabel | null {
  const label = { ...candidate, text: truncateText(candidate.text) };
  const box = listLabelBoxes(label).find((labelBox) => isBoxFree(labelBox, obstacles));
  return box ? { ...label, box } : null;
}

/** Lays out up to `limit` labels in order, skipping those that would collide with an earlier one. */
export function layOutLabels(
  candidates: readonly LabelCandidate[],
  obstacles: readonly Box[],
  limit: number,
): MapLabel[] {
  const occupiedBoxes = [...obstacles];
  const labels: MapLabel[] = [];
  for (const candidate of candidates) {
    if (labels.length === limit) break;
    const label = isBoxFree(candidate.marker, occupiedBoxes)
      ? layOutLabel(candidate, occupiedBoxes)
      : null;
    if (!label) continue;
    labels.push(label);
    // The margin spreads the labels over the map.
    occupiedBoxes.push(label.marker, {
      ...label.box,
      width: label.box.width + 2 * LABEL_HEIGHT,
      height: 3 * LABEL_HEIGHT,
    });
  }
  return labels;
}

/** Small boxes along a polyline, which keep labels off it. */
export function getLineBoxes(points: readonly Point[]): Box[] {
  const size = 6;
  return points.flatMap((start, index) => {
    const end = points[index + 1] ?? start;
    const boxCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / size);
    return Array.from({ length: boxCount }, (_, step) => {
      const x = start.x + ((end.x - start.x) * step) / boxCount;
      const y = start.y + ((end.y - start.y) * step) / boxCount;
      return getSquareBox({ x, y }, size);
    });
  });
}
