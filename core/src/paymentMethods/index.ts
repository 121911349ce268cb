export * from './eligibility';
export * from './schemas';
export * from './methodNames';
