import { openDatabaseAsync } from 'expo-sqlite'
import type { Database } from '../../db/database'

export function openExpoDatabase(): Promise<Database> {
    return openDatabaseAsync('hourmark.db')
}
