export const createAccountTables = ``;
