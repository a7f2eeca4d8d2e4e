import { buildSampleSetup, STUDIO_ID } from '../../test/backupData'
import { createTestContext } from '../../test/context'

async function runOnSampleData(sql) {
    const context = await createTestContext(buildSampleSetup())
    await context.services.database.execAsync(sql)
    return context.repository
}

it.each([
    ['CHECK', "UPDATE activities SET name = ''"],
    ['CHECK', "UPDATE activities SET color = '#12345G'"],
    ['UNIQUE', "UPDATE activities SET foldedName = 'WORK'"],
    ['FOREIGN KEY', 'DELETE FROM activities'],
    ['FOREIGN KEY', "UPDATE entries SET activityId = 'unknown'"],
    ['UNIQUE', "UPDATE entries SET status = 'open', endAt = NULL, endReason = NULL"],
    ['CHECK', "UPDATE entries SET status = 'closed'"],
    ['CHECK', 'UPDATE entries SET endReason = NULL'],
    ['CHECK', "UPDATE entries SET endAt = startAt - 1 WHERE status = 'closed'"],
    ['CHECK', 'UPDATE entries SET startAt = -8e15'],
    ['CHECK', "UPDATE entries SET note = printf('%2001s', 'x')"],
    ['CHECK', "UPDATE entries SET locationStatus = 'captured'"],
    ['CHECK', 'UPDATE entries SET inLat = 91 WHERE inLat IS NOT NULL'],
    ['CHECK', "UPDATE reminders SET weekdays = '[]'"],
    ['CHECK', 'UPDATE reminders SET hour = 24'],
    ['CHECK', 'UPDATE payRates SET overtimeMultiplierPercent = NULL'],
    ['CHECK', "UPDATE dailyTargets SET effectiveDate = '2026-13-01'"],
    ['CHECK', 'UPDATE settings SET roundingMin = 7'],
    ['CHECK', 'UPDATE settings SET id = 2'],
])('a %s constraint refuses: %s', async (constraint, sql) => {
    await expect(runOnSampleData(sql)).rejects.toMatchObject({
        message: expect.stringContaining(`${constraint} constraint failed`),
    })
})

it('removes the rates and the last use of a deleted activity', async () => {
    const repository = await runOnSampleData(
        `DELETE FROM entries; DELETE FROM activities WHERE id = '${STUDIO_ID}'`,
    )

    expect(await repository.payRates.list()).toEqual([])
    expect((await repository.settings.get()).lastActivityId).toBeNull()
})
