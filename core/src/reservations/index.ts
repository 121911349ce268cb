export * from './freeSlots';
export * from './reservationRules';
export * from './schemas';
