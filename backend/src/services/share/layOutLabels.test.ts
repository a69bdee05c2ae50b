import fc from 'fast-check';

import { doBoxesOverlap, getSquareBox, layOutLabel, layOutLabels } from './layOutLabels';
import { MAP_HEIGHT, MAP_WIDTH } from './mapViewport';

const centreMarker = getSquareBox({ x: MAP_WIDTH / 2, y: MAP_HEIGHT / 2 }, 4);
const markers = fc
  .record({ x: fc.nat(MAP_WIDTH), y: fc.nat(MAP_HEIGHT) })
  .map((point) => getSquareBox(point, 4));
const candidateLists = fc.array(
  fc.record({ text: fc.string({ minLength: 1, maxLength: 30 }), marker: markers }),
  { maxLength: 40, size: 'max' },
);

test('no label overlaps another or an obstacle', () => {
  const obstacle = getSquareBox(centreMarker, 40);
  fc.assert(
    fc.property(candidateLists, (candidates) => {
      const boxes = [obstacle, ...layOutLabels(candidates, [obstacle], 40).map(({ box }) => box)];

      return boxes.every((box, index) =>
        boxes.slice(index + 1).every((other) => !doBoxesOverlap(box, other)),
      );
    }),
    { seed: 1 },
  );
});

test('a label at the edge moves inside the map', () => {
  const marker = getSquareBox({ x: MAP_WIDTH - 10, y: 100 }, 4);

  expect(layOutLabel({ text: 'Kanakapura', marker }, [])?.box.x).toBeLessThan(marker.x - 30);
});

test('of two labels for one position, the first is kept', () => {
  const candidates = ['Mysuru', 'Mandya'].map((text) => ({ text, marker: centreMarker }));

  expect(layOutLabels(candidates, [], 2).map(({ text }) => text)).toEqual(['Mysuru']);
});

test('a long name is truncated', () => {
  const candidate = { text: 'Kempegowda International Airport', marker: centreMarker };

  expect(layOutLabel(candidate, [])?.text).toBe('Kempegowda Internatio…');
});
