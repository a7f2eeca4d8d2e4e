export { NewActivityScreen as default } from '../../screens/activities/NewActivityScreen'
