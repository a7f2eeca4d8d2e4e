export { RateEditorScreen as default } from '../../screens/rates/RateEditorScreen'
