import { createContext, use } from 'react'
import { useAppTheme } from '../theme/theme'

/** The color of the card or dialog around a field, whose label has to mask the outline with it. */
export const ContainerColorContext = createContext<string | null>(null)

export function useContainerColor(): string {
    const { colors } = useAppTheme()
    return use(ContainerColorContext) ?? colors.surface
}
