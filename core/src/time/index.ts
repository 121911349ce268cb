export * from './durations';
export * from './tokyoCalendar';
