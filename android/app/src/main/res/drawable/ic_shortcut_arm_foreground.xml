<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.9"
        android:scaleY="1.9"
        android:translateX="31.2"
        android:translateY="32.2">
        <path
            android:fillColor="@color/on_fill"
            android:fillType="evenOdd"
            android:pathData="@string/shield_path" />
    </group>
</vector>
