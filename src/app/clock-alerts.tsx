export { ClockAlertsScreen as default } from '../screens/reminders/ClockAlertsScreen'
