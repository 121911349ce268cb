export * from './phone';
export * from './schemas';
