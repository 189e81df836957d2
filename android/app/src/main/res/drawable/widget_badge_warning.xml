<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="56dp"
    android:height="56dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <path
        android:pathData="M28,1.5 a26.5,26.5 0 1,0 0,53 a26.5,26.5 0 1,0 0,-53 Z"
        android:strokeWidth="2.5"
        android:strokeColor="@color/warning_text" />
    <path
        android:fillColor="@color/warning_tint"
        android:pathData="M28,5.5 a22.5,22.5 0 1,0 0,45 a22.5,22.5 0 1,0 0,-45 Z" />
    <group
        android:scaleX="1.1"
        android:scaleY="1.1"
        android:translateX="14.8"
        android:translateY="15.3">
        <path
            android:fillColor="@color/warning_text"
            android:fillType="evenOdd"
            android:pathData="@string/shield_path" />
    </group>
</vector>
