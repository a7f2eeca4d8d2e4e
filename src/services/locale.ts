export interface DeviceLocale {
    /** The BCP 47 tag whose conventions dates and numbers follow. */
    languageTag: string
    /** ISO 639 codes in the user's order of preference. */
    languageCodes: string[]
    currencyCode: string | null
    is24HourClock: boolean
    isSundayFirstWeekday: boolean
    /** IANA name. */
    timeZone: string
}

export interface LocaleProvider {
    /** The zone in which the JavaScript runtime started, and which `Date` keeps using. */
    runtimeTimeZone: string
    /** Reads the device's current settings, which can change while the app is suspended. */
    getLocale(): DeviceLocale
}
