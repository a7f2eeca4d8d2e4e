export const csvImport = {}
