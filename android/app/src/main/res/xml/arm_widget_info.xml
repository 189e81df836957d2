<?xml version="1.0" encoding="utf-8"?>
<!-- Without not_keyguard, Android 16 offers it on the lock screen, where anyone could arm. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:initialLayout="@layout/arm_widget"
    android:minWidth="180dp"
    android:minHeight="40dp"
    android:previewImage="@drawable/widget_preview"
    android:previewLayout="@layout/arm_widget"
    android:resizeMode="horizontal"
    android:targetCellWidth="3"
    android:targetCellHeight="1"
    android:updatePeriodMillis="0"
    android:widgetCategory="home_screen|not_keyguard" />
