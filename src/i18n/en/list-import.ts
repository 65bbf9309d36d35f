export const listImport = {};
