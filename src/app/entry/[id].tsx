export { EntryDetailScreen as default } from '../../screens/entryDetail/EntryDetailScreen'
