import type { ReactNode } from 'react'
import { EmptyState } from '../../components/EmptyState'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { parseTimestamp } from '../../formats/csv/timestamp'
import type { DateOrder } from '../../formats/csv/parsedDate'

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const

interface DateOrderQuestionProps {
    example: { line: number; value: string }
    onChoose: (dateOrder: DateOrder) => void
}

export function DateOrderQuestion({
    example,
    onChoose,
}: Readonly<DateOrderQuestionProps>): ReactNode {
    const { t, formatter } = useLocalization()
    const { line, value } = example
    const { date } = parseTimestamp(value, false)
    return (
        <>
            <EmptyState
                icon="calendar-question-outline"
                title={t('csvImport.dateOrder.title')}
                message={t('csvImport.dateOrder.message', { line, value })}
            />
            <Section>
                {DATE_ORDERS.map((dateOrder) => {
                    const reading = date?.[dateOrder]
                    return (
                        <ListRow
                            key={dateOrder}
                            hasChevron
                            title={t(`csvImport.dateOrder.${dateOrder}`)}
                            description={
                                reading ? formatter.formatDate(reading, 'weekdayDate') : undefined
                            }
                            onPress={() => {
                                onChoose(dateOrder)
                            }}
                        />
                    )
                })}
            </Section>
        </>
    )
}
