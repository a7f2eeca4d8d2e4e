package app.hourmark.alarm

import android.content.Context
import android.os.Build
import expo.modules.notifications.notifications.model.Notification
import expo.modules.notifications.notifications.model.NotificationBehaviorRecord
import expo.modules.notifications.service.delegates.ExpoPresentationDelegate
import android.app.Notification as AndroidNotification

/** Must equal the id in src/services/expo/scheduler.ts. */
private const val ALARM_CHANNEL_ID = "alarm-v1"

/** An unanswered alarm stops ringing after this time. */
internal const val ALARM_TIMEOUT_MS = 10 * 60 * 1000L

/** Makes a notification on the alarm channel ring until it is answered, and show over the lock screen. */
class AlarmPresentationDelegate(
    context: Context,
) : ExpoPresentationDelegate(context) {
    override suspend fun createNotification(
        notification: Notification,
        notificationBehavior: NotificationBehaviorRecord?,
    ): AndroidNotification {
        val original = super.createNotification(notification, notificationBehavior)
        // The showWhenLocked manifest attribute needs Android 8.1.
        if (Build.VERSION.SDK_INT < Build.VERSION_CODES.O_MR1 || original.channelId != ALARM_CHANNEL_ID) {
            return original
        }

        val request = notification.notificationRequest
        val fullScreenIntent =
            AlarmActivity.createPendingIntent(context, request.identifier, request.content.title, original.contentIntent)
        val alarm =
            AndroidNotification.Builder
                .recoverBuilder(context, original)
                .setCategory(AndroidNotification.CATEGORY_ALARM)
                .setFullScreenIntent(fullScreenIntent, true)
                .setTimeoutAfter(ALARM_TIMEOUT_MS)
                .build()
        alarm.flags = alarm.flags or AndroidNotification.FLAG_INSISTENT
        return alarm
    }
}
