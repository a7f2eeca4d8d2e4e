import { Mutex } from 'async-mutex'
import { openRepository } from '../db/repository'
import type { Transaction } from '../db/tables'
import { ACTIVITY_COLORS, createActivity } from '../domain/activity'
import { getLocalDate } from '../domain/localDate'
import { createDefaultSettings } from '../domain/settings'
import { createLocalization } from '../i18n/localization'
import type { Services } from '../services/services'
import type { ActionContext } from './context'

const FALLBACK_CURRENCY_CODE = 'USD'

/** Writes the state of a fresh install into empty tables. */
export async function insertInitialData(
    transaction: Transaction,
    services: Services,
): Promise<void> {
    const nowMs = services.getNowMs()
    const locale = services.locale.getLocale()
    const settings = createDefaultSettings(
        getLocalDate(nowMs),
        locale.isSundayFirstWeekday ? 'sun' : 'mon',
        locale.currencyCode ?? FALLBACK_CURRENCY_CODE,
    )
    const name = createLocalization(settings, locale).t('common.defaultActivityName')

    await transaction.activities.insert([
        createActivity({ id: services.createId(), name, color: ACTIVITY_COLORS[0] }, nowMs),
    ])
    await transaction.settings.insert(settings)
}

/** Opens and upgrades the database. Rejects, leaving the file as it is, if it cannot be used. */
export async function openContext(services: Services): Promise<ActionContext> {
    const repository = await openRepository(await services.openDatabase())
    if (!(await repository.settings.exists())) {
        await repository.runTransaction((transaction) => insertInitialData(transaction, services))
    }
    return {
        repository,
        services,
        noteDrafts: new Map(),
        pendingCaptures: new Set(),
        syncState: { mutex: new Mutex(), planJson: null, labelsJson: null, clockKind: null },
        backupMutex: new Mutex(),
    }
}
