export { EditReminderScreen as default } from '../../screens/reminders/ReminderEditorScreens'
