<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2.2"
        android:scaleY="2.2"
        android:translateX="27.6"
        android:translateY="28.6">
        <path
            android:fillColor="@color/launcher_foreground"
            android:fillType="evenOdd"
            android:pathData="@string/shield_path" />
    </group>
</vector>
