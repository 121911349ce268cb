export * from './applyReceiptExport';
export * from './invoiceRules';
export * from './schemas';
