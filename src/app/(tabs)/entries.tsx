export { EntriesScreen as default } from '../../screens/entries/EntriesScreen'
