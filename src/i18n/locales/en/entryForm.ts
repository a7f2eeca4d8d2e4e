export const entryForm = {}
