export { NewReminderScreen as default } from '../../screens/reminders/ReminderEditorScreens'
