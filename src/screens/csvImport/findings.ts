import type { CsvImportPreview } from '../../actions/csvImportPreview'
import type { SkippedRow } from '../../domain/importPlan'
import type { Localization } from '../../i18n/localization'
import { formatExcerpt } from './importText'

export type Findings = Pick<CsvImportPreview, 'errors' | 'warnings' | 'skippedRows'>

/** Something to say about one line of the file. */
type Finding =
    | { kind: 'error'; problem: Findings['errors'][number] }
    | { kind: 'warning'; problem: Findings['warnings'][number] }
    | { kind: 'skippedRow'; skippedRow: SkippedRow }

/** In the order of display: what the user may want to correct comes first. */
const GROUPS = ['unreadable', 'notAllowed', 'overlapping', 'warnings', 'alreadyThere'] as const
type Group = (typeof GROUPS)[number]

const GROUP_BY_SKIP_CODE: Record<SkippedRow['code'], Group> = {
    tooLong: 'notAllowed',
    startInFuture: 'notAllowed',
    overlapsEntry: 'overlapping',
    overlapsRow: 'overlapping',
    alreadyStored: 'alreadyThere',
    repeatsRow: 'alreadyThere',
}

export type FindingItem = Finding | { kind: 'heading'; group: Group; count: number }

function listGroup({ errors, warnings, skippedRows }: Findings, group: Group): Finding[] {
    if (group === 'unreadable') return errors.map((problem) => ({ kind: 'error', problem }))
    if (group === 'warnings') return warnings.map((problem) => ({ kind: 'warning', problem }))
    return skippedRows
        .filter((skippedRow) => GROUP_BY_SKIP_CODE[skippedRow.code] === group)
        .map((skippedRow) => ({ kind: 'skippedRow', skippedRow }))
}

/** Each group that has findings, as a heading followed by them. */
export function listFindingItems(findings: Findings): FindingItem[] {
    return GROUPS.flatMap((group): FindingItem[] => {
        const items = listGroup(findings, group)
        return items.length === 0 ? [] : [{ kind: 'heading', group, count: items.length }, ...items]
    })
}

function describeSkipReason({ t, formatter }: Localization, skippedRow: SkippedRow): string {
    switch (skippedRow.code) {
        case 'overlapsEntry':
            return t('csvImport.skipReasons.overlapsEntry', {
                otherStart: formatter.formatDateTime(skippedRow.otherStartAt),
            })
        case 'overlapsRow':
        case 'repeatsRow':
            return t(`csvImport.skipReasons.${skippedRow.code}`, {
                otherLine: skippedRow.otherLine,
            })
        default:
            return t(`csvImport.skipReasons.${skippedRow.code}`)
    }
}

export function describeFinding(
    localization: Localization,
    finding: Finding,
): { title: string; description: string } {
    const { t, formatter } = localization
    if (finding.kind === 'skippedRow') {
        const { line, activityName, startAt } = finding.skippedRow.row
        const reason = describeSkipReason(localization, finding.skippedRow)
        return {
            title: t('csvImport.line', { line }),
            description: `${activityName} · ${formatter.formatDateTime(startAt)}\n${reason}`,
        }
    }
    const value = formatExcerpt(finding.problem.value)
    return {
        title: t('csvImport.line', { line: finding.problem.line }),
        description:
            finding.kind === 'error'
                ? t(`csvImport.rowErrors.${finding.problem.code}`, { value })
                : t(`csvImport.warnings.${finding.problem.code}`, { value }),
    }
}
