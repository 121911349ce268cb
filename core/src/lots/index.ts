export * from './availability';
export * from './schemas';
export * from './searchSchemas';
