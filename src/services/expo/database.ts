import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite'
import type { Database, SqlValue } from '../../db/database'

export async function openExpoDatabase(): Promise<Database> {
    const connection = await openDatabaseAsync('hourmark.db')
    // Preparing a small query costs more than running it, and the app has few distinct ones.
    // expo-sqlite finalizes the statements when the connection closes.
    const idleStatements = new Map<string, SQLiteStatement>()

    return {
        execAsync: (sql) => connection.execAsync(sql),
        runAsync: (sql, parameters) => connection.runAsync(sql, parameters),
        async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
            // A statement has one cursor, so it leaves the map while it is in use.
            const idleStatement = idleStatements.get(sql)
            idleStatements.delete(sql)
            const statement = idleStatement ?? (await connection.prepareAsync(sql))
            try {
                const result = await statement.executeAsync<Row>(parameters)
                const rows = await result.getAllAsync()
                idleStatements.set(sql, statement)
                return rows
            } catch (error) {
                await statement.finalizeAsync()
                throw error
            }
        },
    }
}
