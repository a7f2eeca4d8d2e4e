import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { IconButton } from '../../components/IconButton'
import { TextField } from '../../components/TextField'
import { useLocalization } from '../../context/localization'

// A search can scan all history, so it waits for a pause in typing.
const DEBOUNCE_MS = 200

interface SearchFieldProps {
    searchText: string
    onSearch: (text: string) => void
    onClose: () => void
}

export function SearchField({
    searchText,
    onSearch,
    onClose,
}: Readonly<SearchFieldProps>): ReactNode {
    const { t } = useLocalization()
    const [text, setText] = useState(searchText)
    const submitText = useEffectEvent(onSearch)

    useEffect(() => {
        if (text === searchText) return
        const timeoutId = setTimeout(() => {
            submitText(text)
        }, DEBOUNCE_MS)
        return () => {
            clearTimeout(timeoutId)
        }
    }, [text, searchText])

    return (
        <TextField
            autoFocus
            label={t('entries.searchField')}
            value={text}
            onChangeText={setText}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            trailing={
                <IconButton icon="close" label={t('entries.closeSearch')} onPress={onClose} />
            }
        />
    )
}
