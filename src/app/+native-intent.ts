export { redirectSystemPath } from '../screens/root/redirectSystemPath'
