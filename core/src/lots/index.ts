export * from './availability';
export * from './geocodeSchemas';
export * from './lotFilter';
export * from './schemas';
export * from './searchSchemas';
