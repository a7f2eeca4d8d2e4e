package app.hourmark.alarm

import android.app.AlarmManager
import android.content.Context
import android.content.Intent
import expo.modules.notifications.notifications.model.Notification
import expo.modules.notifications.service.NotificationsService
import expo.modules.notifications.service.interfaces.PresentationDelegate

/** Handles the events of expo-notifications in place of the library's own receiver. */
class AlarmReceiver : NotificationsService() {
    override fun getPresentationDelegate(context: Context): PresentationDelegate = AlarmPresentationDelegate(context)

    override fun handleIntent(
        context: Context,
        intent: Intent,
    ) {
        when (intent.action) {
            // A weekly trigger is armed as an instant, and revoking exact alarms disarms all triggers.
            Intent.ACTION_TIMEZONE_CHANGED,
            AlarmManager.ACTION_SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED,
            -> onSetupScheduledNotifications(context, intent)

            else -> super.handleIntent(context, intent)
        }
    }

    override fun onReceiveNotification(
        context: Context,
        intent: Intent,
    ) {
        // With any activity in the foreground the library defers to JavaScript, which may not be running.
        val notification = intent.getParcelableExtra<Notification>(NotificationsService.NOTIFICATION_KEY)
        if (AlarmActivity.isInForeground && notification != null) {
            NotificationsService.present(context, notification)
        } else {
            super.onReceiveNotification(context, intent)
        }
    }
}
