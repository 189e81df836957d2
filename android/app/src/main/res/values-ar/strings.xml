<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="open_app_hint">اضغط للفتح</string>
    <string name="widget_description">فعِّل الإنذار بضغطة واحدة</string>
</resources>
