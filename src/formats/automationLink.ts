export const LINK_COMMANDS = ['clockIn', 'clockOut', 'toggle'] as const
export type LinkCommand = (typeof LINK_COMMANDS)[number]

const PATHS: Record<LinkCommand, string> = { clockIn: 'in', clockOut: 'out', toggle: 'toggle' }

const LINK_PATTERN = /^hourmark:\/{2,3}clock\/([a-z]+)\/?(?:\?(.*))?$/

export function buildAutomationLink(command: LinkCommand, token: string): string {
    return `hourmark://clock/${PATHS[command]}?token=${token}`
}

/** Null for any other link. */
export function parseAutomationLink(
    url: string,
): { command: LinkCommand; token: string | null } | null {
    const [, path, query] = LINK_PATTERN.exec(url.trim()) ?? []
    const command = LINK_COMMANDS.find((candidate) => PATHS[candidate] === path)
    return command === undefined
        ? null
        : { command, token: new URLSearchParams(query).get('token') }
}
