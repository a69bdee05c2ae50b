export * from './geography';
export * from './region';
