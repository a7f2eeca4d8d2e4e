export { RatesScreen as default } from '../../screens/rates/RatesScreen'
