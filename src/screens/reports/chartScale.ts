import { HOUR_MS } from '../../domain/duration'

const STEP_HOURS = [0.5, 1, 2, 4, 6, 8, 12, 20, 40, 60, 80, 100, 150, 200, 400, 600, 1000, 2000]
const LARGEST_STEP_HOURS = 5000

// The tallest bar may pass the top grid line by this much before the scale grows.
const OVERSHOOT = 1.2

export interface ChartScale {
    gridLineHours: number[]
    /** The duration at the top of the plot. */
    maxMs: number
}

export function getChartScale(tallestBarMs: number): ChartScale {
    const stepHours =
        STEP_HOURS.find((hours) => 2 * hours * HOUR_MS * OVERSHOOT >= tallestBarMs) ??
        LARGEST_STEP_HOURS
    return {
        gridLineHours: [0, stepHours, 2 * stepHours],
        maxMs: Math.max(tallestBarMs, 2 * stepHours * HOUR_MS),
    }
}
