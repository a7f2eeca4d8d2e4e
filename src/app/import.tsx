export { CsvImportScreen as default } from '../screens/csvImport/CsvImportScreen'
