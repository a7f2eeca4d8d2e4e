export const entries = {}
