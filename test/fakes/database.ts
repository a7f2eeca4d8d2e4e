import Libsql from 'libsql'
import type { Database, SqlValue } from '../../src/db/database'

export interface TestDatabase extends Database {
    /** Called with each statement before it runs. Throwing from it makes the statement fail. */
    onStatement: ((sql: string) => void) | null
    close(): void
}

/** Real SQLite behind the interface that expo-sqlite has on a phone. */
export function openTestDatabase(path = ':memory:'): TestDatabase {
    const connection = new Libsql(path)
    const writeStatements = new Map<string, Libsql.Statement>()

    // libsql cannot finalize a statement as expo-sqlite does, so a bulk insert would accumulate statements in memory.
    function getWriteStatement(sql: string): Libsql.Statement {
        const statement = writeStatements.get(sql) ?? connection.prepare(sql)
        writeStatements.set(sql, statement)
        return statement
    }

    function execute<Result>(sql: string, runStatement: () => Result): Promise<Result> {
        return new Promise((resolve) => {
            database.onStatement?.(sql)
            resolve(runStatement())
        })
    }

    const database: TestDatabase = {
        onStatement: null,
        execAsync: (sql) =>
            execute(sql, () => {
                connection.exec(sql)
            }),
        runAsync: (sql, parameters) => execute(sql, () => getWriteStatement(sql).run(parameters)),
        getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
            execute(sql, () => connection.prepare(sql).all(parameters) as Row[]),
        close() {
            connection.close()
        },
    }
    return database
}

/** Makes every write fail as it does on a full disk. */
export function failWrites(database: TestDatabase, message = 'database or disk is full'): void {
    database.onStatement = (sql) => {
        if (/^\s*(INSERT|UPDATE|DELETE)/.test(sql)) throw new Error(message)
    }
}
