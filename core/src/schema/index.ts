export * from './primitives';
export * from './routeDefinition';
