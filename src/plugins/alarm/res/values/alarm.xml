<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="alarm_open">Open</string>
    <string name="alarm_dismiss">Dismiss</string>

    <color name="alarm_background">#0E1513</color>
    <color name="alarm_text">#DEE4E1</color>

    <style name="Theme.Hourmark.Alarm" parent="@android:style/Theme.DeviceDefault.NoActionBar">
        <item name="android:windowBackground">@color/alarm_background</item>
    </style>

    <style name="AlarmButton">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:layout_marginBottom">16dp</item>
        <item name="android:layout_marginEnd">24dp</item>
        <item name="android:layout_marginStart">24dp</item>
        <item name="android:minHeight">64dp</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textSize">18sp</item>
    </style>
</resources>
