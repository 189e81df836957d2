<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/border">
    <item>
        <shape android:shape="rectangle">
            <corners android:radius="28dp" />
            <solid android:color="@color/card_background" />
            <stroke android:width="1dp" android:color="@color/border" />
        </shape>
    </item>
</ripple>
