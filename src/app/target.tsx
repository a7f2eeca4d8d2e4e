export { TargetScreen as default } from '../screens/target/TargetScreen'
