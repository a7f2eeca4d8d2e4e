import type { Database, SqlValue } from './database'

/** `Model` as SQLite returns it: booleans are 0 or 1. */
export type Row<Model> = {
    [Column in keyof Model]: [Model[Column]] extends [boolean]
        ? number
        : [Model[Column]] extends [boolean | null]
          ? number | null
          : Model[Column]
}

/** Column values by column name. The names come from code, never from user input. */
export type ColumnValues = Record<string, SqlValue | boolean>

// Keeps a statement below SQLite's limit of 32,766 parameters.
const ROWS_PER_INSERT = 250

function toSqlValue(value: SqlValue | boolean): SqlValue {
    return typeof value === 'boolean' ? Number(value) : value
}

export function buildPlaceholders(count: number): string {
    return Array<string>(count).fill('?').join(', ')
}

export async function selectFirst<Result>(
    database: Database,
    sql: string,
    parameters: SqlValue[] = [],
): Promise<Result | null> {
    const rows = await database.getAllAsync<Result>(sql, parameters)
    return rows[0] ?? null
}

/** The single value of a query that always returns one row, such as an aggregate. */
export async function selectValue<Value extends SqlValue>(
    database: Database,
    sql: string,
    parameters: SqlValue[] = [],
): Promise<Value> {
    const row = await selectFirst<Record<string, Value>>(database, sql, parameters)
    const [value] = Object.values(row ?? {})
    if (value === undefined) throw new Error(`Query returned no row: ${sql}`)
    return value
}

export async function insertRows<Column extends string>(
    database: Database,
    table: string,
    columns: readonly Column[],
    rows: readonly Record<Column, SqlValue | boolean>[],
): Promise<void> {
    const rowPlaceholders = `(${buildPlaceholders(columns.length)})`
    for (let offset = 0; offset < rows.length; offset += ROWS_PER_INSERT) {
        const batch = rows.slice(offset, offset + ROWS_PER_INSERT)
        await database.runAsync(
            `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
            batch.flatMap((row) => columns.map((column) => toSqlValue(row[column]))),
        )
    }
}

export async function updateRow(
    database: Database,
    table: string,
    id: SqlValue,
    values: ColumnValues,
): Promise<void> {
    const assignments = Object.keys(values).map((column) => `${column} = ?`)
    await database.runAsync(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
        ...Object.values(values).map(toSqlValue),
        id,
    ])
}

/** Runs `callback` between BEGIN and COMMIT. The caller keeps other statements off the connection meanwhile. */
export async function runInTransaction<Result>(
    database: Database,
    callback: () => Promise<Result>,
): Promise<Result> {
    await database.execAsync('BEGIN IMMEDIATE')
    try {
        const result = await callback()
        await database.execAsync('COMMIT')
        return result
    } catch (error) {
        // After a full disk SQLite has already rolled back, and ROLLBACK's own error would hide the cause.
        await database.execAsync('ROLLBACK').catch(() => undefined)
        throw error
    }
}
