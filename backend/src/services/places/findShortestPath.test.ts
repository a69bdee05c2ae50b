import { findShortestPathKm } from './findShortestPath';

describe('findShortestPathKm', () => {
  it('prefers two short edges to one long edge', () => {
    const start = {
      lat: 20,
      lng: 78,
      edges: [
        [2, 50],
        [1, 12],
      ],
    };
    const middle = { lat: 20.1, lng: 78, edges: [[2, 12]] };
    const goal = { lat: 20.2, lng: 78, edges: [] };

    expect(findShortestPathKm([start, middle, goal], start, goal)).toBe(24);
  });

  it('returns null for an unreachable node', () => {
    const start = { lat: 20, lng: 78, edges: [] };
    const goal = { lat: 20.2, lng: 78, edges: [] };

    expect(findShortestPathKm([start, goal], start, goal)).toBeNull();
  });
});
