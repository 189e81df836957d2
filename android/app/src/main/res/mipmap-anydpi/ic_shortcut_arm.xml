<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/accent_fill" />
    <foreground android:drawable="@drawable/ic_shortcut_arm_foreground" />
</adaptive-icon>
