export * from './RecordPanel';
