export const importsErrors = {};
