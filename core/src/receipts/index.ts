export * from './invoiceRules';
export * from './schemas';
