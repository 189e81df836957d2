<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="220dp"
    android:height="80dp"
    android:viewportWidth="220"
    android:viewportHeight="80">
    <path
        android:fillColor="@color/card_background"
        android:pathData="M28,1 L192,1 a27,27 0 0,1 27,27 L219,52 a27,27 0 0,1 -27,27 L28,79 a27,27 0 0,1 -27,-27 L1,28 a27,27 0 0,1 27,-27 Z"
        android:strokeWidth="1"
        android:strokeColor="@color/border" />
    <path
        android:pathData="M40,13.5 a26.5,26.5 0 1,0 0,53 a26.5,26.5 0 1,0 0,-53 Z"
        android:strokeWidth="2.5"
        android:strokeColor="@color/accent_text" />
    <path
        android:fillColor="@color/accent_fill"
        android:pathData="M40,17.5 a22.5,22.5 0 1,0 0,45 a22.5,22.5 0 1,0 0,-45 Z" />
    <group
        android:scaleX="1.1"
        android:scaleY="1.1"
        android:translateX="26.8"
        android:translateY="27.3">
        <path
            android:fillColor="@color/on_fill"
            android:fillType="evenOdd"
            android:pathData="@string/shield_path" />
    </group>
    <path
        android:pathData="M86,32 L142,32"
        android:strokeWidth="9"
        android:strokeColor="@color/text_primary"
        android:strokeLineCap="round" />
    <path
        android:pathData="M84.5,49 L178,49"
        android:strokeWidth="6"
        android:strokeColor="@color/text_secondary"
        android:strokeLineCap="round" />
</vector>
