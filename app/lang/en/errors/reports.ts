export const reportsErrors = {};
