import { de, en, registerTranslation } from 'react-native-paper-dates'
import { useLocalization } from '../context/localization'

registerTranslation('en', en)
registerTranslation('de', de)

/** The `locale` prop of the date and time pickers, with its translation registered. */
export function usePickerLocale(): string {
    return useLocalization().language
}
