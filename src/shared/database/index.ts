export * from './database.service';
export * from './keyValue.repository';
export { MIGRATIONS } from './migrations';
