export { ExportSettingsScreen as default } from '../screens/exportSettings/ExportSettingsScreen'
