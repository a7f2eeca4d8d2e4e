export const exportSettings = {
    title: 'Export settings',
    name: 'Your name',
    nameHint: 'Shown on the Summary sheet. Optional.',
    contents: 'Include in the file',
    locations: 'Locations',
    locationsDescription: 'Where you clocked in and out',
    amounts: 'Rates and amounts',
    amountsDescription: 'For activities that have an hourly rate',
    privateNotes: 'Private notes are never exported.',
} as const
