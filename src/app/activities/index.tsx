export { ActivitiesScreen as default } from '../../screens/activities/ActivitiesScreen'
