import { parseAutomationLink } from '../../formats/automationLink'

/** An automation link has no route of its own: it opens Clock, whatever its token. */
export function redirectSystemPath({ path }: { path: string }): string {
    return parseAutomationLink(path) === null ? path : '/'
}
