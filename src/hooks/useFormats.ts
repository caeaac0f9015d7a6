import { useLocales } from "expo-localization"
import type { IsoDate } from "../domain/dates"

interface Formats {
    /** For example, "May 22, 2027". */
    formatDate: (date: IsoDate) => string
    /** For example, "$130.00". */
    formatMoney: (amountCents: number) => string
}

// Constructing an Intl formatter is a slow native call in Hermes.
const formatsByLocale = new Map<string, Formats>()

function createFormats(locale: string): Formats {
    // An IsoDate parses as UTC midnight, so formatting in UTC gives the same day in any time zone.
    const dateFormat = new Intl.DateTimeFormat(locale, {
        year: "numeric",
        month: "short",
        day: "numeric",
        calendar: "gregory",
        timeZone: "UTC",
    })
    const moneyFormat = new Intl.NumberFormat(locale, { style: "currency", currency: "USD" })
    return {
        formatDate: (date) => dateFormat.format(new Date(date)),
        formatMoney: (amountCents) => moneyFormat.format(amountCents / 100),
    }
}

function getFormats(locale: string): Formats {
    const formats = formatsByLocale.get(locale) ?? createFormats(locale)
    formatsByLocale.set(locale, formats)
    return formats
}

/** Formats in the phone's locale. */
export function useFormats(): Formats {
    const [locale] = useLocales()
    return getFormats(locale.languageTag)
}
