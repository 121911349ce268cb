export * from './normalizeReadableCode';
export * from './primitives';
export * from './routeDefinition';
