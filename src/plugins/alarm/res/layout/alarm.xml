<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fitsSystemWindows="true"
    android:orientation="vertical">

    <TextClock
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:gravity="bottom|center_horizontal"
        android:textColor="@color/alarm_text"
        android:textSize="64sp" />

    <TextView
        android:id="@+id/alarm_label"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:gravity="top|center_horizontal"
        android:padding="16dp"
        android:textColor="@color/alarm_text"
        android:textSize="24sp" />

    <Button
        android:id="@+id/alarm_open"
        style="@style/AlarmButton"
        android:backgroundTint="#83D5C6"
        android:text="@string/alarm_open"
        android:textColor="#003730" />

    <Button
        android:id="@+id/alarm_dismiss"
        style="@style/AlarmButton"
        android:backgroundTint="#334B46"
        android:text="@string/alarm_dismiss"
        android:textColor="#CDE8E1" />
</LinearLayout>
