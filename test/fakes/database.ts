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
    const statements = new Map<string, Libsql.Statement>()

    // Queries are reused as in the Expo adapter. Writes are too, because libsql cannot finalize a statement.
    function getStatement(sql: string): Libsql.Statement {
        const statement = statements.get(sql) ?? connection.prepare(sql)
        statements.set(sql, statement)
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
        runAsync: (sql, parameters) => execute(sql, () => getStatement(sql).run(parameters)),
        getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
            execute(sql, () => getStatement(sql).all(parameters) as Row[]),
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
