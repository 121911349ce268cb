export * from './schemas';
export * from './ticketRules';
