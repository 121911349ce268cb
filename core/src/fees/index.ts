export * from './calculateParkingFee';
export * from './findNextFeeIncrease';
export * from './ruleWindows';
export * from './schemas';
export * from './validateFeeRules';
