export * from './boundingBox';
export * from './coordinates';
