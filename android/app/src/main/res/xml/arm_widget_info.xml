<?xml version="1.0" encoding="utf-8"?>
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
    android:widgetCategory="home_screen" />
