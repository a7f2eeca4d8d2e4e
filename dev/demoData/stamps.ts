import type { TimeEntry } from '../../src/domain/types'

export const LOCATION_STAMPS: Partial<TimeEntry> = {
    locationStatus: 'captured',
    inLat: 40.74171,
    inLng: -73.98931,
    inAccuracyM: 12,
    outLocationStatus: 'captured',
    outLat: 40.74182,
    outLng: -73.98915,
    outAccuracyM: 18,
}
