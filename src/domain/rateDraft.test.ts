import { createRateDraft, parseRateDraft } from './rateDraft'

const DRAFT = {
    rateText: '12,50',
    effectiveDate: '2026-06-01',
    hasOvertime: true,
    thresholdText: '37,5',
    multiplierText: '1.15',
}

it('reads a rate with overtime', () => {
    expect(parseRateDraft(DRAFT, 'EUR')).toEqual({
        status: 'valid',
        terms: {
            effectiveDate: '2026-06-01',
            hourlyRateMinorUnits: 1250,
            overtimeThresholdMinutes: 2250,
            overtimeMultiplierPercent: 115,
        },
    })
})

it('ignores the overtime fields while overtime is off', () => {
    const draft = { ...DRAFT, hasOvertime: false, thresholdText: 'x' }

    expect(parseRateDraft(draft, 'EUR').terms).toMatchObject({
        overtimeThresholdMinutes: null,
        overtimeMultiplierPercent: null,
    })
})

it.each([
    [{ rateText: '' }, ['rate']],
    [{ thresholdText: '0' }, ['threshold']],
    [{ thresholdText: '168:01' }, ['threshold']],
    [{ multiplierText: '0.99' }, ['multiplier']],
    [{ multiplierText: '150' }, ['multiplier']],
    [{ rateText: 'x', thresholdText: '', multiplierText: '' }, ['rate', 'threshold', 'multiplier']],
])('refuses %j', (fields, invalidFields) => {
    expect(parseRateDraft({ ...DRAFT, ...fields }, 'EUR')).toEqual({
        status: 'invalid',
        invalidFields,
    })
})

it('starts a first rate empty, with 1.5× after 40 h ready to switch on', () => {
    expect(createRateDraft(undefined, '2026-06-01', 'EUR', ',')).toEqual({
        rateText: '',
        effectiveDate: '2026-06-01',
        hasOvertime: false,
        thresholdText: '40',
        multiplierText: '1,5',
    })
})

it.each([
    ['EUR', 123456, 2251, 115],
    ['JPY', 1200, 10080, 1000],
    ['KWD', 5, null, null],
])('reads back the draft of a stored rate in %s', (currencyCode, units, minutes, percent) => {
    const terms = {
        effectiveDate: '2026-06-01',
        hourlyRateMinorUnits: units,
        overtimeThresholdMinutes: minutes,
        overtimeMultiplierPercent: percent,
    }

    const draft = createRateDraft(terms, '2026-06-01', currencyCode, ',')

    expect(parseRateDraft(draft, currencyCode).terms).toEqual(terms)
})
