import consentTemplates from "../data/consentTemplates.json"
import contacts from "../data/contacts.json"
import countries from "../data/countries.json"
import countryAliases from "../data/countryAliases.json"
import countryPhoneFormats from "../data/countryPhoneFormats.json"
import fees from "../data/fees.json"
import passportCardDestinations from "../data/passportCardDestinations.json"
import processingAddresses from "../data/processingAddresses.json"
import processingTimes from "../data/processingTimes.json"
import type { IsoDate } from "./dates"

interface DataSet {
    label: string
    version: string
    effectiveDate: IsoDate
}

function describeDataSet(
    label: string,
    { version, effectiveDate }: Omit<DataSet, "label">,
): DataSet {
    return { label, version, effectiveDate }
}

export const DATA_SETS = [
    describeDataSet("Fees", fees),
    describeDataSet("Processing times", processingTimes),
    describeDataSet("Mailing addresses", processingAddresses),
    describeDataSet("Countries and embassies", countries),
    describeDataSet("Passport card destinations", passportCardDestinations),
    describeDataSet("Other names for countries", countryAliases),
    describeDataSet("Embassy phone formats", countryPhoneFormats),
    describeDataSet("Consent letters", consentTemplates),
    describeDataSet("State Department contacts", contacts),
]
