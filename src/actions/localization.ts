import { createLocalization, type Localization } from '../i18n/localization'
import type { ActionContext } from './context'

/** For text that actions produce outside React: notifications, workbooks and shared notes. */
export async function loadLocalization({
    repository,
    services,
}: ActionContext): Promise<Localization> {
    return createLocalization(await repository.settings.get(), services.locale.getLocale())
}
