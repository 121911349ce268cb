export * from './paymentRange';
export * from './schemas';
export * from './sessionRules';
