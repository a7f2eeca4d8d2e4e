export const DEVICE_STATE_KEY = 'hourmark.device'
export const PENDING_SEED_KEY = 'hourmark.pendingSeed'
