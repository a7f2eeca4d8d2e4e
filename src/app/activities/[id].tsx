export { EditActivityScreen as default } from '../../screens/activities/EditActivityScreen'
