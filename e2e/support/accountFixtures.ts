import { AccountDriver } from './AccountDriver';
import { test as baseTest } from './fixtures';

export const test = baseTest.extend<{ account: AccountDriver }>({
  account: ({ app, request, stack }, provide) => provide(new AccountDriver(app, request, stack)),
});

export { expect } from './fixtures';
