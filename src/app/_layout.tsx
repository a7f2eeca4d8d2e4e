export { CrashScreen as ErrorBoundary } from '../screens/root/CrashScreen'
export { RootLayout as default } from '../screens/root/RootLayout'

// A screen opened by a link has the tabs behind it, so that Back stays in the app.
export const unstable_settings = { anchor: '(tabs)' }
