export * from './paymentRange';
export * from './schemas';
