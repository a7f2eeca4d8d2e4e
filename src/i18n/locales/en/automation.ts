export const automation = {}
