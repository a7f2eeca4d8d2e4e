package app.hourmark.alarm

import android.app.Activity
import android.app.ActivityOptions
import android.app.KeyguardManager
import android.app.PendingIntent
import android.content.Context
import android.content.Intent
import android.net.Uri
import android.os.Build
import android.os.Bundle
import android.widget.Button
import android.widget.TextView
import app.hourmark.R
import expo.modules.notifications.service.NotificationsService

private const val EXTRA_LABEL = "label"
private const val EXTRA_TAP_INTENT = "tapIntent"

/** The lock-screen view of an alarm. It loads neither JavaScript nor the database. */
class AlarmActivity : Activity() {
    override fun onCreate(savedInstanceState: Bundle?) {
        super.onCreate(savedInstanceState)
        setContentView(R.layout.alarm)
        findViewById<TextView>(R.id.alarm_label).text = intent.getStringExtra(EXTRA_LABEL)
        findViewById<Button>(R.id.alarm_open).setOnClickListener { unlockAndOpenApp() }
        findViewById<Button>(R.id.alarm_dismiss).setOnClickListener { dismissAlarm() }
        window.decorView.postDelayed({ finish() }, ALARM_TIMEOUT_MS)
    }

    override fun onResume() {
        super.onResume()
        isInForeground = true
    }

    override fun onPause() {
        super.onPause()
        isInForeground = false
    }

    private fun dismissAlarm() {
        intent.data?.schemeSpecificPart?.let { NotificationsService.dismiss(this, arrayOf(it)) }
        finish()
    }

    private fun unlockAndOpenApp() {
        val keyguardManager = getSystemService(Context.KEYGUARD_SERVICE) as KeyguardManager
        if (!keyguardManager.isKeyguardLocked) return openApp()

        keyguardManager.requestDismissKeyguard(
            this,
            object : KeyguardManager.KeyguardDismissCallback() {
                override fun onDismissSucceeded() = openApp()
            },
        )
    }

    /** Sends the notification's own tap intent, so that the app receives an ordinary tap. */
    private fun openApp() {
        val options = ActivityOptions.makeBasic()
        if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.UPSIDE_DOWN_CAKE) {
            options.setPendingIntentBackgroundActivityStartMode(ActivityOptions.MODE_BACKGROUND_ACTIVITY_START_ALLOWED)
        }
        val tapIntent = intent.getParcelableExtra<PendingIntent>(EXTRA_TAP_INTENT)
        tapIntent?.send(this, 0, null, null, null, null, options.toBundle())
        dismissAlarm()
    }

    companion object {
        @Volatile
        var isInForeground = false
            private set

        fun createPendingIntent(
            context: Context,
            notificationId: String,
            label: String?,
            tapIntent: PendingIntent?,
        ): PendingIntent {
            // Extras do not distinguish pending intents, so notificationId is the intent's data.
            val intent =
                Intent(context, AlarmActivity::class.java)
                    .setData(Uri.fromParts("alarm", notificationId, null))
                    .addFlags(Intent.FLAG_ACTIVITY_NEW_TASK or Intent.FLAG_ACTIVITY_CLEAR_TASK)
                    .putExtra(EXTRA_LABEL, label)
                    .putExtra(EXTRA_TAP_INTENT, tapIntent)
            return PendingIntent.getActivity(context, 0, intent, PendingIntent.FLAG_IMMUTABLE or PendingIntent.FLAG_UPDATE_CURRENT)
        }
    }
}
