export { AutomationScreen as default } from '../screens/automation/AutomationScreen'
