export const createTrackTables = ``;
