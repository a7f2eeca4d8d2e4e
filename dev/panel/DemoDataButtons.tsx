import type { ReactElement } from 'react'
import type { DemoSetName } from '../demoData/demoSets'
import { restartWithSeed } from '../seed'

const DEMO_SET_LABELS: [DemoSetName, string][] = [
    ['recentWeeks', 'Six weeks'],
    ['longContent', 'Long names and notes'],
    ['fiveYears', 'Five years'],
    ['hundredThousand', '100,000 entries (slow to load)'],
    ['empty', 'Fresh install'],
]

export function DemoDataButtons(): ReactElement {
    return (
        <div className="dev-buttons">
            {DEMO_SET_LABELS.map(([demo, label]) => (
                <button
                    key={demo}
                    onClick={() => {
                        restartWithSeed({ demo })
                    }}
                >
                    {label}
                </button>
            ))}
        </div>
    )
}
