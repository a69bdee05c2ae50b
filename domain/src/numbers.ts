export const clampNumber = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const sumNumbers = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);
