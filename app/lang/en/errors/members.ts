export const membersErrors = {};
