import { getItem } from '../domain/array'
import { getPayRange } from '../domain/pay'
import { getPeriodRange } from '../domain/period'
import type { Settings } from '../domain/types'
import { writeWorkbook } from '../formats/workbook/workbook'
import {
    buildWorkbookRows,
    type WorkbookLabels,
    type WorkbookOptions,
    type WorkbookRow,
} from '../formats/workbook/workbookData'
import { createLocalization, type Localization } from '../i18n/localization'
import { formatOvertimeRule } from '../i18n/payRate'
import type { ActionContext } from './context'
import { formatPeriodName, type PeriodSelection } from './periodSelection'

/** The workbook is built in memory, which limits its size on a phone. */
export const MAX_EXPORT_ENTRY_COUNT = 20_000

export type ExportResult = { status: 'shared' | 'empty' | 'tooManyEntries' }

type Details = WorkbookOptions['details']

function getLabels({ t }: Localization, periodName: string): WorkbookLabels {
    return {
        columns: t('workbook.columns', { returnObjects: true }),
        sources: t('workbook.sources', { returnObjects: true }),
        periodSheet: periodName,
        summarySheet: t('workbook.summarySheet'),
        total: t('workbook.total'),
        inProgress: t('common.inProgress'),
    }
}

function listDetails(
    { t }: Localization,
    { exportName, roundingMin }: Settings,
    periodName: string,
    timeZone: string,
): Details {
    const rounding =
        roundingMin === 0
            ? t('workbook.noRounding')
            : t('workbook.nearestMinutes', { minutes: roundingMin })
    return [
        { label: t('workbook.name'), value: exportName },
        { label: t('workbook.period'), value: periodName },
        { label: t('workbook.timeZone'), value: timeZone },
        { label: t('workbook.rounding'), value: rounding },
    ].filter(({ value }) => value !== '')
}

/** The currency, and the overtime rules that explain an Amount above Rate × Rounded hours. */
function listPayDetails(
    localization: Localization,
    rows: readonly WorkbookRow[],
    currencyCode: string,
): Details {
    const { t } = localization
    const activityNameByRate = new Map(
        rows.flatMap(({ pay, activityName }) => (pay ? [[pay.rate, activityName] as const] : [])),
    )
    const descriptions = [...activityNameByRate].flatMap(([rate, activityName]) => {
        const rule = formatOvertimeRule(localization, rate)
        return rule === null ? [] : `${activityName}: ${rule}`
    })
    return [
        { label: t('workbook.currency'), value: currencyCode },
        ...[...new Set(descriptions)].map((value) => ({ label: t('workbook.overtime'), value })),
    ]
}

/** Naming the one filtered activity keeps the files for different clients apart. */
function formatFileName(periodName: string, activityName: string): string {
    const words = activityName.match(/[\p{L}\p{N}]+/gu) ?? []
    return `${['Hourmark', ...words, periodName].join(' ')}.xlsx`
}

/** Builds the period's workbook and opens the share sheet. `shared` does not mean that the user sent it. */
export async function exportPeriod(
    { repository, services }: ActionContext,
    { period, activityIds }: PeriodSelection,
): Promise<ExportResult> {
    const entryCount = await repository.entries.countInRange(getPeriodRange(period), activityIds)
    if (entryCount > MAX_EXPORT_ENTRY_COUNT) return { status: 'tooManyEntries' }

    const settings = await repository.settings.get()
    const { roundingMin, weekStart } = settings
    const rows = buildWorkbookRows({
        entries: await repository.entries.listInRange(getPayRange(period, weekStart), activityIds),
        activities: await repository.activities.list(),
        rates: await repository.payRates.list(),
        period,
        roundingMin,
        weekStart,
        nowMs: services.getNowMs(),
    })
    if (rows.length === 0) return { status: 'empty' }

    const locale = services.locale.getLocale()
    const localization = createLocalization(settings, locale)
    const periodName = formatPeriodName(localization.t, period)
    const hasAmounts = settings.isAmountExported && rows.some((row) => row.pay !== null)
    const bytes = writeWorkbook(rows, {
        labels: getLabels(localization, periodName),
        details: [
            ...listDetails(localization, settings, periodName, locale.timeZone),
            ...(hasAmounts ? listPayDetails(localization, rows, settings.currencyCode) : []),
        ],
        is24Hour: localization.formatter.is24Hour,
        currencyCode: settings.currencyCode,
        hasLocations: settings.isLocationExported,
        hasAmounts,
    })

    await services.sharing.shareFile({
        uri: await services.files.writeCacheFile(
            formatFileName(
                periodName,
                activityIds.length === 1 ? getItem(rows, 0).activityName : '',
            ),
            bytes,
        ),
        mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
        uti: 'org.openxmlformats.spreadsheetml.sheet',
        dialogTitle: localization.t('reports.export'),
    })
    return { status: 'shared' }
}
