export * from './qrPayloads';
export * from './schemas';
